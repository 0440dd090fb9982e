import sharp from 'sharp';
import { expect } from 'vitest';

/** Returns a sharp pipeline over a single-color image. */
export function createCanvas(width = 40, height = 30, background = 'teal') {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function createUploadForm(bytes, type = 'image/jpeg', fieldName = 'file') {
  const form = new FormData();
  form.append(fieldName, new Blob([bytes], { type }), 'photo.jpg');
  return form;
}

/** Uploads `bytes`, or a small JPEG, and returns its `imagePath`. */
export async function uploadImage(testServer, member, bytes = undefined) {
  const form = createUploadForm(bytes ?? (await createCanvas().jpeg().toBuffer()));
  const response = await testServer.sendRequest(member, 'POST', '/media', form);
  expect(response).toMatchObject({ status: 201 });
  return response.body.imagePath;
}
