export const PHOTO_FIELDS = {
  deviceId: 'c1f4e9a2-secret-of-the-author',
  displayName: 'Mara',
  lat: '47.5',
  lon: '9.5',
  caption: 'A view',
  category: 'viewpoint',
};

/** An upload's body. A field that is set to undefined is left out. */
export function photoForm(image, fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries({ ...PHOTO_FIELDS, ...fields })) {
    if (value !== undefined) form.append(name, value);
  }
  if (image) form.append('image', new Blob([image]), 'photo.jpg');
  return form;
}

/** Calls the photo API at `url`. All but `list` resolve to fetch's Response. */
export const photoClient = (url) => ({
  upload: (image, fields) =>
    fetch(`${url}/photos`, { method: 'POST', body: photoForm(image, fields) }),
  list: async (bbox = '-180,-90,180,90') => (await fetch(`${url}/photos?bbox=${bbox}`)).json(),
  remove: (id, deviceId = PHOTO_FIELDS.deviceId) =>
    fetch(`${url}/photos/${id}`, { method: 'DELETE', headers: { 'X-Device-Id': deviceId } }),
});
