import type { SourceMaterialOf } from '../../domain/sourceMaterial';

export const STUDY_GROUPS_DISCUSSION: SourceMaterialOf<'discussion'> = {
  kind: 'discussion',
  title: 'How do we learn best?',
  posts: [
    {
      author: 'Professor Adler',
      text: 'This week we are talking about study habits. Some students like to prepare for exams alone. Others prefer to meet in a small group. Which way do you think is better, and why?',
    },
    {
      author: 'Lina',
      text: 'I prefer a group. When I do not understand something, a friend can explain it in simple words. That is much faster than looking for the answer in a book.',
    },
    {
      author: 'Marco',
      text: 'I study better alone. In a group, we start with maths and soon we are talking about football. At home it is quiet, so I finish in half the time.',
    },
  ],
};

export const TOURISM_DISCUSSION: SourceMaterialOf<'discussion'> = {
  kind: 'discussion',
  title: 'Should cities charge visitors?',
  posts: [
    {
      author: 'Professor Nwosu',
      text: 'Tourism brings income, but it also creates costs that visitors never see, from crowded buses to higher rents. Some popular cities are considering a daily entry fee that is high enough to reduce visitor numbers. Is such a fee a good way to manage tourism? Why or why not?',
    },
    {
      author: 'Yuna',
      text: 'I support the fee. At the moment, residents pay through their taxes to clean and repair streets that are worn out by other people. It seems only fair that those who create a cost should cover it, and the money could protect the very places they come to see.',
    },
    {
      author: 'Tomas',
      text: 'I doubt that residents would gain. If the fee works, fewer people will come, and the first to suffer will be guides, waiters and owners of small shops. A city that depends on visitors should think carefully before telling them that they are not welcome.',
    },
  ],
};
