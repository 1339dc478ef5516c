// How JPEG, PNG, GIF, WebP, TIFF and the HEIC and AVIF family begin.
const SIGNATURE =
  /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP|II\*\0|MM\0\*|.{4}ftyp(he[ivm]|m[is]f1|avi[fs]))/s;

export const SIGNATURE_BYTES = 16;

/** A first look, so that a wrong file is refused at once even with no signal. The server has the last word. */
export const startsLikePicture = (bytes: Uint8Array): boolean =>
  SIGNATURE.test(String.fromCharCode(...bytes));
