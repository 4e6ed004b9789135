/** Files that enter through the document picker or leave through the share sheet. */
export interface FileTransfer {
  shareFile(uri: string, mimeType: string): Promise<void>
}
