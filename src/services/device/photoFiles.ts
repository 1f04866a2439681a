export interface PhotoFiles {
  deleteAccountFiles(accountId: string): Promise<void>;
}

export const photoFiles: PhotoFiles = { deleteAccountFiles: () => Promise.resolve() };
