export default function listStoreNames(member, stores) {
  return stores.filter((store) => member.storeIds.includes(store.id)).map((store) => store.name);
}
