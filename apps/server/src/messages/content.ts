import type { Stages } from '../area';
import type { CompanyContext } from '../context';
import type { Attachment } from '../ports/messenger';

/** What a message says, all as plain text. It is laid out for email or text when it leaves. */
export interface MessageContent {
  subject: string;
  paragraphs: string[];
  /** Label and value rows, such as an amount due. */
  facts?: [label: string, value: string][];
  action?: { label: string; url: string };
  /** A text message's wording, when the paragraphs would be too long. The link is added to it. */
  short?: string;
}

export interface MessageKind {
  /**
   * For a message to a client. Runs just before it leaves: its content as of now, or null when it no longer
   * applies. The message then goes to the client's present address.
   */
  recheck?(
    ctx: CompanyContext,
    message: { aboutId: string; step: string | null; content: MessageContent },
  ): Promise<MessageContent | null>;
  attachments?(stages: Stages<CompanyContext>, aboutId: string): Promise<Attachment[]>;
}
