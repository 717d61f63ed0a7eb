import type * as Firestore from 'firebase/firestore';

const openListeners = new Set<Firestore.Unsubscribe>();

/** Returns the listeners that have been started and not stopped. */
export function listOpenListeners(): Firestore.Unsubscribe[] {
  return [...openListeners];
}

/** The factory for `jest.mock('firebase/firestore')`: the real SDK, with its listeners tracked. */
export function createTrackedFirestore(): object {
  const firestore = jest.requireActual<typeof Firestore>('firebase/firestore');
  return {
    ...firestore,
    onSnapshot(...parameters: Parameters<typeof Firestore.onSnapshot>) {
      const unsubscribe = firestore.onSnapshot(...parameters);
      openListeners.add(unsubscribe);
      return () => {
        openListeners.delete(unsubscribe);
        unsubscribe();
      };
    },
  };
}
