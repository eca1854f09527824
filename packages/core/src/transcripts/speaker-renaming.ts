import type { Conversation, ConversationChanges } from '../conversations/conversation';
import type { Insight } from '../insights/insight';
import { getNotesInputKey } from '../notes/notes-input';
import { getOwnerKey } from '../tasks/task-owner';
import type { Segment } from './segment';
import { listSpeakers } from './speakers';

const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}]/u;

/** Computes what a speaker's new name changes in the text that was made from a transcript. */
export class SpeakerRenaming {
  private readonly oldName: string;
  private readonly newName: string;
  /** The text of the segments in which the old name is spoken. */
  private readonly spokenText: string;
  /** The other names that contain the old one, such as "Ann Lee" for "Ann". */
  private readonly longerNames: string[];

  constructor(oldName: string, newName: string, segments: Segment[]) {
    this.oldName = oldName;
    this.newName = newName;
    this.spokenText = segments
      .map((segment) => segment.text)
      .filter((text) => text.includes(oldName))
      .join('\n');
    const names = [newName, ...listSpeakers(segments)];
    this.longerNames = names.filter((name) => name !== oldName && name.includes(oldName));
  }

  /** Quoted speech stays as it was said, so renaming Will leaves "Will we ship?" alone. */
  replaceInText(text: string): string {
    return text.split(this.oldName).reduce((before, after) => {
      const isPartOfWord = WORD_CHARACTER_PATTERN.test(before.slice(-1) + after.slice(0, 1));
      const isKept =
        isPartOfWord || this.isPartOfLongerName(before, after) || this.wasSpoken(before, after);
      return before + (isKept ? this.oldName : this.newName) + after;
    });
  }

  replaceOwner(owner: string | null): string | null {
    return owner !== null && getOwnerKey(owner) === getOwnerKey(this.oldName)
      ? this.newName
      : owner;
  }

  getInsightChanges(insight: Insight): Pick<Insight, 'text' | 'originalText' | 'owner'> {
    return {
      text: this.replaceInText(insight.text),
      originalText: insight.originalText && this.replaceInText(insight.originalText),
      owner: this.replaceOwner(insight.owner),
    };
  }

  getConversationChanges(conversation: Conversation, insights: Insight[]): ConversationChanges {
    const { title, summary, keyPoints, styledNotes, notesInputKey } = conversation;
    const textChanges = {
      title: conversation.hasCustomTitle ? title : this.replaceInText(title),
      summary: summary && this.replaceInText(summary),
      keyPoints: keyPoints.map((point) => ({ ...point, text: this.replaceInText(point.text) })),
      styledNotes: styledNotes && this.replaceInText(styledNotes),
    };

    // Notes that were up to date stay so, because they change together with their input.
    const oldKey = getNotesInputKey(conversation, insights);
    const newKey = getNotesInputKey(
      { ...conversation, ...textChanges },
      insights.map((insight) => ({ ...insight, ...this.getInsightChanges(insight) })),
    );
    const replaceKey = (key: string): string => (key === oldKey ? newKey : key);
    const editedNotes = Object.entries(conversation.editedNotesByStyle).map(([style, notes]) => [
      style,
      { markdown: this.replaceInText(notes.markdown), inputKey: replaceKey(notes.inputKey) },
    ]);
    return {
      ...textChanges,
      notesInputKey: notesInputKey && replaceKey(notesInputKey),
      editedNotesByStyle: Object.fromEntries(editedNotes),
      speakerNames: this.replaceInNames(conversation.speakerNames),
    };
  }

  private replaceInNames(namesByLabel: Record<string, string>): Record<string, string> {
    const entries = Object.entries({ [this.oldName]: this.oldName, ...namesByLabel });
    return Object.fromEntries(
      entries.map(([label, name]) => [label, name === this.oldName ? this.newName : name]),
    );
  }

  private isPartOfLongerName(before: string, after: string): boolean {
    return this.longerNames.some((name) => {
      const [prefix = '', suffix = ''] = name.split(this.oldName);
      return before.endsWith(prefix) && after.startsWith(suffix);
    });
  }

  /** An occurrence was spoken if the transcript has it together with a neighbouring word. */
  private wasSpoken(before: string, after: string): boolean {
    const previousWord = /\S+ $/.exec(before.slice(before.lastIndexOf('\n') + 1))?.[0];
    const nextWord = /^\S* \S+/.exec(after)?.[0];
    return (
      (previousWord !== undefined && this.spokenText.includes(previousWord + this.oldName)) ||
      (nextWord !== undefined && this.spokenText.includes(this.oldName + nextWord))
    );
  }
}
