import { create } from 'zustand';

/** The system's hint. It words messages and never gates a request. */
export const useConnectivityStore = create<{ isOnline: boolean }>(() => ({ isOnline: true }));
