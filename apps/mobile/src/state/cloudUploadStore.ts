import { create } from "zustand";

export const useCloudUploadStore = create<{ isUploading: boolean }>(() => ({ isUploading: false }));
