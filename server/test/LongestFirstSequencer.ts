import { BaseSequencer } from 'vitest/node';

const CONTRACT_TEST_PATTERN = /\/(access|badInput)\.test\.ts$/;

function getRank({ moduleId, project }) {
  if (CONTRACT_TEST_PATTERN.test(moduleId)) return 0;
  return project.name === 'server' ? 1 : 2;
}

/**
 * With no cached durations Vitest starts the largest files first. The contract tests are small
 * but take longest, so they would run last while the other workers are idle.
 */
export class LongestFirstSequencer extends BaseSequencer {
  async sort(files) {
    return (await super.sort(files)).toSorted((first, second) => getRank(first) - getRank(second));
  }
}
