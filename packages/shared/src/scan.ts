/** What passes from a picture of a contract to the review form. */

/** A picture that the camera or the photo picker gave. It lasts only as long as the review. */
export interface ScanPicture {
  uri: string;
  width: number;
  height: number;
}

/** In pixels of the picture once it has been turned level. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Words that stand together on one line of one column. */
export interface ScanLine {
  /** Empty for a line that was found but not worth reading. */
  text: string;
  box: Box;
  /** The words around the line's number, as each further, differently prepared reading gave them. */
  rereadings: string[];
  /** From 0 to 1: how sure the engine was of the line's least certain digit. 1 without digits. */
  digitCertainty: number;
  /** The picture ends beside or just under this line, so more may lie outside it. */
  atEdge: boolean;
}

/** Lines with their places in a picture, or bare text that something else has read. */
export type ScanText = ScanLine[] | string;

export interface ReadOptions {
  /** Also read the letter's list of places, to check names that no market list can. */
  thorough?: boolean;
  /** From 0 to 1. */
  onProgress?: (share: number) => void;
  /** Aborting stops the work, and the reading rejects. */
  signal?: AbortSignal;
}

export interface ScanReader {
  /** Rejects with a message that can be shown as it is. */
  read(picture: ScanPicture, options?: ReadOptions): Promise<ScanText>;
}

export interface DraftField<Value> {
  /** Null when unread, never 0 or a guess. An unread field always has a doubt. */
  value: Value | null;
  /** Why the form should highlight the field, as a sentence for the user. */
  doubt: string | null;
}

/** A place or commodity: the cached record's name and id, or the name as read with a null id. */
export interface DraftName extends DraftField<string> {
  id: string | null;
}

export interface DraftPlace extends DraftName {
  /** For a place that the market lacks: the planet, moon or city that the contract puts it on. */
  body: string | null;
}

/** One Deliver line with its Collect lines. The game never shows the split between pickups. */
export interface DraftLoad {
  commodity: DraftName;
  scu: DraftField<number>;
  drop: DraftPlace;
  /** Never empty: a pickup that was not read is there with a null value. */
  pickups: DraftPlace[];
}

/** Something about the picture as a whole, shown above the form. */
export interface DraftNotice {
  kind: 'notHauling' | 'cutOff' | 'partlyDelivered';
  message: string;
}

export interface ContractDraft {
  title: DraftField<string>;
  payout: DraftField<number>;
  /** The largest box that the letter names, in SCU. It is never doubted, and often null. */
  maxBoxScu: number | null;
  /** Empty only with a notice that says why. */
  loads: DraftLoad[];
  notices: DraftNotice[];
}
