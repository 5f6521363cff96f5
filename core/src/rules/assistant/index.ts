export * from './aliases';
export * from './maskAmounts';
export * from './monthsSent';
export * from './questionDay';
export type { Gist, Obstacle, Query as AssistantQuery, QuestionReading } from './reading/query';
export * from './reading/readQuestion';
export { flowOfCategory } from './reading/subjects';
