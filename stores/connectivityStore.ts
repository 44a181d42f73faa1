import { create } from 'zustand';

/** The system's hint. It selects messages and never prevents a request. */
export const useConnectivityStore = create<{ isOnline: boolean }>(() => ({ isOnline: true }));
