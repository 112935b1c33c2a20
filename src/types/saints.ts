export interface SaintName {
  id: string;
  name: string;
}

export interface Saint extends SaintName {
  /** "Obispo y mártir" */
  title: string;
  feastMonth: number;
  feastDay: number;
  /** Paragraphs are separated by a line break. */
  bio: string;
}
