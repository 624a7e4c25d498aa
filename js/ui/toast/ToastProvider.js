import {createContext, useContext, useState} from 'react';
import {createStore, useStore} from 'zustand';

const ToastStoreContext = createContext(null);

function createToastStore() {
  return createStore(set => ({
    toast: null,
    hostIds: [],

    showToast(message, action) {
      const toast = {message, action, dismiss: () => set(state => (state.toast === toast ? {toast: null} : state))};
      set({toast});
      return toast.dismiss;
    },

    registerHost(hostId) {
      set(({hostIds}) => ({hostIds: [...hostIds, hostId]}));
      return () => set(({hostIds}) => ({hostIds: hostIds.filter(id => id !== hostId)}));
    },
  }));
}

export function ToastProvider({children}) {
  const [store] = useState(createToastStore);
  return <ToastStoreContext value={store}>{children}</ToastStoreContext>;
}

export function useToastStore(selector) {
  return useStore(useContext(ToastStoreContext), selector);
}

/** Returns showToast(message, action?), which returns the function that dismisses that toast. */
export function useShowToast() {
  return useToastStore(state => state.showToast);
}
