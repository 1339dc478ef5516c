/** Every PDF that we draw names this as its creator, and every one of them has prices. */
export const PDF_CREATOR = 'Contractor CRM';

/** Recognises an estimate, contract or invoice that comes back as an upload. Our PDFs leave their metadata uncompressed. */
export const isOurPdf = (bytes: Buffer): boolean => bytes.includes(`(${PDF_CREATOR})`);
