import { getCitedConversationId } from '@saidso/contracts/brief';
import type { BriefVersion } from '@saidso/core/briefs/brief';
import type { BriefVersionStore } from '@saidso/core/briefs/brief-store';
import { eq } from 'drizzle-orm';

import type { Database, Reader, Transaction } from '../database';
import { insertRows } from '../insert-rows';
import { briefPoints, briefQuestions, briefs, briefVersions } from '../schema/briefs';
import { filterExistingConversationIds } from './brief-store';

type VersionContent = Pick<BriefVersion, 'sections' | 'questions'>;

async function selectContent(reader: Reader, versionId: string): Promise<VersionContent> {
  const points = await reader
    .select()
    .from(briefPoints)
    .where(eq(briefPoints.versionId, versionId))
    .orderBy(briefPoints.position);
  const sections = [...new Set(points.map((point) => point.heading))].map((heading) => ({
    heading,
    points: points
      .filter((point) => point.heading === heading)
      .map(({ text, source }) => ({ text, source })),
  }));
  const { id, text, source, expectedPoints } = briefQuestions;
  const questions = await reader
    .select({ id, text, source, expectedPoints })
    .from(briefQuestions)
    .where(eq(briefQuestions.versionId, versionId))
    .orderBy(briefQuestions.position);
  return { sections, questions };
}

async function insertContent(
  transaction: Transaction,
  versionId: string,
  { sections, questions }: VersionContent,
): Promise<void> {
  const pointRows = sections
    .flatMap(({ heading, points }) => points.map((point) => ({ ...point, heading })))
    .map((point, position) => ({
      ...point,
      versionId,
      position,
      conversationId: getCitedConversationId([point]),
    }));
  const questionRows = questions.map((question, position) => ({
    ...question,
    versionId,
    position,
    conversationId: getCitedConversationId([question, ...question.expectedPoints]),
  }));
  const citedIds = [...pointRows, ...questionRows].flatMap((row) => row.conversationId ?? []);
  const validIds = new Set([null, ...(await filterExistingConversationIds(transaction, citedIds))]);
  const isValid = (row: { conversationId: string | null }): boolean =>
    validIds.has(row.conversationId);
  await insertRows(transaction, briefPoints, pointRows.filter(isValid));
  await insertRows(transaction, briefQuestions, questionRows.filter(isValid));
}

export function createBriefVersionStore(database: Database): BriefVersionStore {
  const { reader } = database;
  return {
    async listVersions(briefId) {
      const rows = await reader
        .select()
        .from(briefVersions)
        .where(eq(briefVersions.briefId, briefId))
        .orderBy(briefVersions.versionNumber);
      return Promise.all(
        rows.map(async (row) => ({ ...row, ...(await selectContent(reader, row.id)) })),
      );
    },

    appendVersion(briefId, { sections, questions, ...row }) {
      return database.runTransaction(['briefs'], async (transaction) => {
        if ((await transaction.$count(briefs, eq(briefs.id, briefId))) === 0) return;
        const versionCount = await transaction.$count(
          briefVersions,
          eq(briefVersions.briefId, briefId),
        );
        await transaction
          .insert(briefVersions)
          .values({ ...row, briefId, versionNumber: versionCount + 1 });
        await insertContent(transaction, row.id, { sections, questions });
      });
    },
  };
}
