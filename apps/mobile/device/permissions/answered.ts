import { createSignal } from '../signal';

/** Counts the prompts that the user has answered, so that what waits for one can start. */
const [promptsAnswered, setPromptsAnswered] = createSignal(0);

export { promptsAnswered };
export const notePromptAnswered = (): void => setPromptsAnswered(promptsAnswered.get() + 1);
