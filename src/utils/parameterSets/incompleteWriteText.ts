export const incompleteWriteText = 'A parameter write has not finished. Do not operate the hoist.';
