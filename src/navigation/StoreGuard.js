import useActiveStore from '../hooks/useActiveStore';

/** Unmounts a store-bound screen as soon as its store or role is lost. The stack keeps it while it animates out. */
export default function StoreGuard({ storeId, roles, children }) {
  const store = useActiveStore();
  return store?.id === storeId && roles.includes(store.role) ? children : null;
}
