/** "offered" means that a share sheet opened, whether or not the user then sent the text. */
export type ShareText = (text: string) => Promise<'offered' | 'copied'>;
