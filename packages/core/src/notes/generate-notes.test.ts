import { NOTE_STYLES } from '@saidso/contracts/analyse';
import { describe, expect, test, vi } from 'vitest';

import { analyseScripted } from '../../../../dev/scripted/scripted-analysis';
import { writeScriptedNotes } from '../../../../dev/scripted/scripted-notes';
import { startWithAnalysedConversation } from '../../../../test/support/analysed-conversation';
import { AppError } from '../errors/app-error';
import { quoteSegment } from '../insights/quote-segment';
import { dismissInsight, editInsight, restoreInsight } from '../insights/review-insight';
import { discardEditedNotes, saveEditedNotes } from './edit-notes';
import { changeNoteStyle, refreshNotes } from './generate-notes';
import { loadAnalysis } from './notes';

describe('changeNoteStyle', () => {
  test('writes the notes in the new style', async () => {
    const { services, id } = await startWithAnalysedConversation();

    await changeNoteStyle(services, id, 'study');

    expect((await loadAnalysis(services, id)).conversation).toMatchObject({
      noteStyle: 'study',
      styledNotes: expect.stringContaining('## Review questions'),
    });
  });

  test('does not analyse again', async () => {
    const analyseTranscript = vi.fn(analyseScripted);
    const { services, id } = await startWithAnalysedConversation({ analyseTranscript });

    await changeNoteStyle(services, id, 'study');

    expect(analyseTranscript).toHaveBeenCalledOnce();
  });

  test('changes nothing if the relay fails', async () => {
    const writeNotes = vi.fn().mockRejectedValue(new AppError('offline', 'No network'));
    const { services, id } = await startWithAnalysedConversation({ writeNotes });
    const expectedAnalysis = await loadAnalysis(services, id);

    await expect(changeNoteStyle(services, id, 'study')).rejects.toThrow('No network');

    expect(await loadAnalysis(services, id)).toEqual(expectedAnalysis);
  });
});

describe('refreshNotes', () => {
  test.each(NOTE_STYLES)('removes a dismissed insight from %s notes', async (noteStyle) => {
    const { services, id, decision } = await startWithAnalysedConversation();
    await services.stores.conversations.updateConversation(id, {
      summary: `Hello. ${decision.text}`,
    });
    await changeNoteStyle(services, id, noteStyle);

    await dismissInsight(services, decision.id);

    expect((await refreshNotes(services, id)).markdown).not.toContain(decision.text);
  });

  test('replaces every copy of an insight that was edited twice', async () => {
    const { services, id, decision } = await startWithAnalysedConversation();
    const { markdown } = await refreshNotes(services, id);

    await editInsight(services, decision.id, { text: 'First edit', owner: '', deadline: null });
    await editInsight(services, decision.id, { text: 'Second edit', owner: '', deadline: null });

    expect((await refreshNotes(services, id)).markdown).toBe(
      markdown.replaceAll(decision.text, 'Second edit'),
    );
  });

  test('keeps a decision when a quote of the same words is dismissed', async () => {
    const { services, id, decision, listInsights } = await startWithAnalysedConversation();
    const expectedNotes = await refreshNotes(services, id);
    await quoteSegment(services, decision.segmentId!);

    await dismissInsight(services, (await listInsights('quote'))[0].id);

    expect(await refreshNotes(services, id)).toEqual(expectedNotes);
  });

  test('sends no request after a dismissal is undone', async () => {
    const writeNotes = vi.fn(writeScriptedNotes);
    const { services, id, decision } = await startWithAnalysedConversation({ writeNotes });
    await dismissInsight(services, decision.id);
    await restoreInsight(services, decision.id);

    await refreshNotes(services, id);

    expect(writeNotes).not.toHaveBeenCalled();
  });

  test('applies a change that is made during its request', async () => {
    const writeNotes = vi.fn(writeScriptedNotes);
    const { services, id, decision } = await startWithAnalysedConversation({ writeNotes });
    await dismissInsight(services, decision.id);
    writeNotes.mockImplementationOnce(async (request) => {
      await restoreInsight(services, decision.id);
      return writeScriptedNotes(request);
    });

    expect((await refreshNotes(services, id)).markdown).toContain(decision.text);
  });

  test('removes a dismissed insight from the notes of a later analysis', async () => {
    const { services, id, decision, rerunAnalysis } = await startWithAnalysedConversation();
    await dismissInsight(services, decision.id);

    await rerunAnalysis();

    expect((await refreshNotes(services, id)).markdown).not.toContain(decision.text);
  });
});

async function startWithEditedNotes() {
  const context = await startWithAnalysedConversation();
  const { inputKey } = await refreshNotes(context.services, context.id);
  await saveEditedNotes(context.services, context.id, { markdown: 'My version', inputKey });
  return context;
}

describe('edited notes', () => {
  test('survive a new analysis', async () => {
    const { services, id, rerunAnalysis } = await startWithEditedNotes();

    await rerunAnalysis();

    expect((await refreshNotes(services, id)).markdown).toBe('My version');
  });

  test('return with their style', async () => {
    const { services, id } = await startWithEditedNotes();

    await changeNoteStyle(services, id, 'show');
    await changeNoteStyle(services, id, 'general');

    expect((await refreshNotes(services, id)).markdown).toBe('My version');
  });

  test('become stale, not replaced, when an insight changes', async () => {
    const { services, id, decision } = await startWithEditedNotes();

    await dismissInsight(services, decision.id);

    expect(await refreshNotes(services, id)).toMatchObject({
      markdown: 'My version',
      isStale: true,
    });
  });

  test('revert to generated notes of their own style when discarded', async () => {
    const { services, id } = await startWithEditedNotes();
    await changeNoteStyle(services, id, 'show');
    await changeNoteStyle(services, id, 'general');

    await discardEditedNotes(services, id);

    expect((await refreshNotes(services, id)).markdown).toContain('## Decisions');
  });
});
