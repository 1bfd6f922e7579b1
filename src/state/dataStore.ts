import { create } from 'zustand';

import { createEmptySnapshot, type DataSnapshot } from '../database/dataSnapshot';

/** The signed-in user's data. Only the open database writes it; change it through `dataActions`. */
export const useDataStore = create<DataSnapshot>(createEmptySnapshot);
