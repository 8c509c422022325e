import { createClient, endpoints, isRefusal } from '@driver-alert/contract';
import { MINUTE_MS } from '@driver-alert/core';
import { useState } from 'react';
import { useAccount, type DraftPhoto } from '../../runtime';

const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

export function usePhotoUpload() {
  const { serverUrl, token, device } = useAccount();
  const [uploadedUrls] = useState(() => new Map<string, string>());
  const [progress, setProgress] = useState<number | null>(null);

  async function upload(localId: string, onProgress: (share: number) => void) {
    const form = new FormData();
    await device.photos.appendTo(form, endpoints.uploadPhoto.upload, localId);
    const client = createClient({
      serverUrl,
      token,
      fetch: (url, init) => device.network.upload(url, init, onProgress),
    });
    const { url } = await client('uploadPhoto', { form }, { timeoutMs: UPLOAD_TIMEOUT_MS });
    uploadedUrls.set(localId, url);
    return url;
  }

  /**
   * Uploads the new photos, then calls `save` with the address of each. After a failure, another
   * try sends only those that the server does not have.
   */
  async function uploadThen<Result>(
    photos: DraftPhoto[],
    save: (urls: string[]) => Promise<Result>,
  ): Promise<Result> {
    try {
      const urls: string[] = [];
      for (const [index, photo] of photos.entries()) {
        const onProgress = (share: number) => setProgress((index + share) / photos.length);
        urls.push(
          'url' in photo
            ? photo.url
            : (uploadedUrls.get(photo.localId) ?? (await upload(photo.localId, onProgress))),
        );
      }
      return await save(urls);
    } catch (error) {
      if (isRefusal(error, 'photo_missing')) uploadedUrls.clear();
      throw error;
    } finally {
      setProgress(null);
    }
  }

  return { uploadThen, progress };
}
