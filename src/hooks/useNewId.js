import { useState } from 'react';
import useAdapters from './useAdapters';

/** Returns one UUID for the component's lifetime, so that submitting a form again creates nothing twice. */
export default function useNewId() {
  const { crypto } = useAdapters();
  return useState(() => crypto.createUuid())[0];
}
