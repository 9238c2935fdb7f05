import * as z from 'zod';

// Every issue's message is a fault code, which the form and the server both turn into text.
z.config({
  customError: (issue) => {
    if (issue.input === undefined || issue.input === null || issue.input === '') return 'required';
    if (issue.code === 'too_small' && issue.origin === 'array') return 'chooseOne';
    if (issue.code === 'too_big' && issue.origin === 'array') return 'tooMany';
    if (issue.code === 'too_big' && issue.origin === 'string') return 'tooLong';
    if (issue.code === 'invalid_format' && issue.format === 'email') return 'badEmail';
    if (issue.code === 'invalid_format' && issue.format === 'date') return 'badDate';
    return 'badValue';
  },
});
