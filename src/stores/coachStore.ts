import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { buildSummary } from '../domain/coach/buildSummary';
import {
  coachAnswerSchema,
  MAX_RECENT_MESSAGE_COUNT,
  questionSchema,
  type CoachRequest,
} from '../domain/coach/protocol';
import { deriveId } from '../domain/ids/deriveId';
import type { CoachMessage } from '../domain/schemas/coachMessage';
import type { Draft } from '../domain/schemas/common';
import { toLocalDate } from '../domain/time/localDate';
import { hasErrorCode } from '../services/BackendError';
import { createDeviceValue } from '../storage/deviceValue';
import type { BenchmarksStore } from './benchmarksStore';
import type { StoreContext } from './StoreContext';
import type { SubscriptionStore } from './subscriptionStore';

const ANSWER_TIMEOUT_MS = 25_000;

type FailureReason = 'dailyLimit' | 'subscription' | 'noAnswer';

interface CoachState {
  hasConsent: boolean;
  /**
   * The question that this device is waiting on. Any other with status `sending` was interrupted
   * or sent from another device, and can be retried.
   */
  pendingQuestionId: string | null;
  lastFailure: { questionId: string; reason: FailureReason } | null;
}

interface CoachDependencies {
  subscription: SubscriptionStore;
  benchmarks: BenchmarksStore;
}

function getFailureReason(error: unknown): FailureReason {
  if (hasErrorCode(error, 'resource-exhausted')) {
    return 'dailyLimit';
  }
  return hasErrorCode(error, 'permission-denied') ? 'subscription' : 'noAnswer';
}

export function createCoachStore(
  { services, database, repository, records }: StoreContext,
  { subscription, benchmarks }: CoachDependencies,
) {
  const storedConsent = createDeviceValue(database, 'coachConsent', z.boolean());
  const state = createStore<CoachState>(() => ({
    hasConsent: false,
    pendingQuestionId: null,
    lastFailure: null,
  }));

  const listMessages = () => records.state.getState().coachMessages;

  function buildRequest(question: Draft<CoachMessage>): CoachRequest {
    const { profile, races, sessions, pacingPlan } = records.state.getState();
    if (profile === null) {
      throw new Error('Cannot build a coach request without a profile');
    }
    return {
      question: question.text,
      summary: buildSummary({
        profile,
        races,
        sessions,
        pacingPlan,
        benchmarks: benchmarks.state.getState().rows,
        today: toLocalDate(services.clock.now()),
      }),
      recentMessages: listMessages()
        .filter(({ status, createdAt }) => status === 'sent' && createdAt < question.createdAt)
        .slice(-MAX_RECENT_MESSAGE_COUNT)
        .map(({ role, text }) => ({ role, text })),
    };
  }

  /** False once the conversation was cleared or the store stopped: the result is then dropped. */
  function isAwaited(questionId: string): boolean {
    return (
      state.getState().pendingQuestionId === questionId &&
      listMessages().some(({ id }) => id === questionId)
    );
  }

  async function fetchAnswer(question: Draft<CoachMessage>): Promise<void> {
    const response = await subscription.callPaidFunction('coachAsk', buildRequest(question), {
      timeoutMs: ANSWER_TIMEOUT_MS,
    });
    const answer: Draft<CoachMessage> = {
      ...coachAnswerSchema.parse(response),
      // Derived from the question, so that a retry on any device overwrites the same answer.
      id: deriveId(`coachAnswer/${question.id}`),
      createdAt: question.createdAt + 1,
      role: 'coach',
      status: 'sent',
    };
    if (isAwaited(question.id)) {
      await repository.save('coachMessages', [{ ...question, status: 'sent' }, answer]);
    }
  }

  /** Never rejects. */
  async function awaitAnswer(question: Draft<CoachMessage>): Promise<void> {
    try {
      await fetchAnswer(question);
    } catch (error) {
      if (isAwaited(question.id)) {
        state.setState({
          lastFailure: { questionId: question.id, reason: getFailureReason(error) },
        });
        // If this write fails too, the question stays `sending`, which also offers a retry.
        await repository.update('coachMessages', question.id, { status: 'failed' }).catch(() => {});
      }
    }
    if (state.getState().pendingQuestionId === question.id) {
      state.setState({ pendingQuestionId: null });
    }
  }

  /** Resolves once the question is stored, and rejects when it is not. The answer arrives later. */
  async function sendQuestion(question: Draft<CoachMessage>): Promise<void> {
    const { hasConsent, pendingQuestionId } = state.getState();
    if (!hasConsent || pendingQuestionId !== null) {
      throw new Error('Cannot send a question without consent or while another is pending');
    }
    state.setState({ pendingQuestionId: question.id, lastFailure: null });
    try {
      await repository.save('coachMessages', [{ ...question, status: 'sending' }]);
    } catch (error) {
      state.setState({ pendingQuestionId: null });
      throw error;
    }
    void awaitAnswer(question);
  }

  return {
    state,
    async ask(text: string) {
      // Keeps the order after a backward clock jump, and leaves 1 ms for the previous answer.
      const earliestCreatedAt = (listMessages().at(-1)?.createdAt ?? 0) + 2;
      await sendQuestion({
        id: services.createId(),
        role: 'user',
        text: questionSchema.parse(text),
        createdAt: Math.max(services.clock.now(), earliestCreatedAt),
        status: 'sending',
        details: null,
      });
    },
    retry: sendQuestion,
    async clearConversation() {
      state.setState({ pendingQuestionId: null, lastFailure: null });
      await repository.remove(
        'coachMessages',
        listMessages().map(({ id }) => id),
      );
    },
    async setConsent(hasConsent: boolean) {
      await storedConsent.write(hasConsent);
      state.setState({ hasConsent });
    },
    async load() {
      state.setState({ hasConsent: (await storedConsent.read()) ?? false });
    },
    start: () => () => state.setState({ pendingQuestionId: null }),
  };
}
