/** Sends the queued labels of one store in one request. Of two items for one label, the later one has its state. */
export default async function uploadLabels({ api }, batch) {
  const { storeId } = batch[0];
  const labels = [...new Map(batch.map(({ request }) => [request.body.id, request.body])).values()];
  try {
    await api.post('/labels/batch', { storeId, labels });
  } catch (error) {
    if (error.code !== 'label_product_unknown') throw error;
    // The user discarded the product's own upload. Its labels are on food already, so they are kept under its name.
    const unlinkProduct = (label) =>
      error.details.productIds.includes(label.productId) ? { ...label, productId: null } : label;
    await api.post('/labels/batch', { storeId, labels: labels.map(unlinkProduct) });
  }
}
