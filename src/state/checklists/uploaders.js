import { getPhotoPath } from './photos';

export async function uploadPhoto({ adapters, api, userId }, [{ photoKey, storeId }]) {
  const uploadPart = await adapters.photoFiles.getUploadPart(getPhotoPath(userId, photoKey));
  // The file can be gone because it was already uploaded. Otherwise the server refuses its answer with photo_missing.
  if (!uploadPart) return;
  await api.uploadFile(`/media?store=${storeId}&id=${photoKey}`, uploadPart);
}

async function sendRunProgress({ adapters, api }, items) {
  const { runId, runFields } = items[0];
  const finish = items.find((item) => item.finish)?.finish;
  const answers = items.flatMap((item) => item.answer ?? []);
  const body = { ...runFields, ...finish, answers, sentAt: adapters.clock.now().toISOString() };
  try {
    await api.post(`/runs/${runId}/${finish ? 'finish' : 'answers'}`, body);
  } catch (error) {
    const isOwnFinish = error.code === 'run_already_finished' && error.details.finishId === finish.finishId;
    if (!isOwnFinish) throw error;
  }
}

/** Sends a run's waiting answers, and its finish if that is among `items`, in one request. */
export async function uploadRunProgress(services, items) {
  try {
    await sendRunProgress(services, items);
  } catch (error) {
    if (error.code !== 'photo_missing') throw error;
    // The server removes a photo whose answer has not arrived in 30 days. The phone keeps it until that answer is sent.
    for (const item of items.filter(({ photoKey }) => error.details.photoKeys.includes(photoKey))) {
      await uploadPhoto(services, [item]);
    }
    await sendRunProgress(services, items);
  }
}
