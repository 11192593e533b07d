import type { Challenge } from '../api/generated/types.gen';

export interface PracticeTopic {
  name: string;
  coverImageKey: string;
  challenges: Challenge[];
}

export function filterByTopic(challenges: Challenge[], topicName: string): Challenge[] {
  return challenges.filter(({ topic }) => topic === topicName);
}

/** Preserves the order of `challenges`, both of the topics and within each topic. */
export function groupByTopic(challenges: Challenge[]): PracticeTopic[] {
  const topics = new Map<string, PracticeTopic>();
  for (const challenge of challenges) {
    const { topic: name, imageKey } = challenge;
    const topic = topics.get(name) ?? { name, coverImageKey: imageKey, challenges: [] };
    topic.challenges.push(challenge);
    topics.set(name, topic);
  }
  return [...topics.values()];
}

export function countCompleted(challenges: Challenge[]): number {
  return challenges.filter(({ attempt }) => attempt).length;
}

/** Returns the first unanswered question after `current`, cyclically, preferring the same topic. */
export function findNextChallenge(
  challenges: Challenge[],
  current: Challenge,
): Challenge | undefined {
  const currentIndex = challenges.findIndex(({ id }) => id === current.id);
  const candidates = [...challenges.slice(currentIndex + 1), ...challenges.slice(0, currentIndex)];
  const unanswered = candidates.filter(({ attempt }) => !attempt);
  return filterByTopic(unanswered, current.topic)[0] ?? unanswered[0];
}
