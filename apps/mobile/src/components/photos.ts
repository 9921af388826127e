/** A reference photo from the API, or a user's photo, which has only a `url`. */
export interface Photo {
  /** "/media/<key>". */
  url: string;
  author?: string;
  licence?: string;
  sourcePage?: string;
}

export function getThumbnailPath(photo: Photo): string {
  return `${photo.url}?size=thumbnail`;
}

export function formatCredit(photo: Photo): string {
  return [photo.author, photo.licence].filter(Boolean).join(', ');
}
