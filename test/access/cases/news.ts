import { deletePostContract, savePostContract } from '@/domain/operations/news';
import { POSTS } from '@/domain/post';
import { type AccessCases, APPROVED_RESIDENTS } from '@/test/access/types';
import { buildPost } from '@/test/factories/news';

function createPost({ server, complex }) {
  return server.database.putRecord(POSTS, buildPost(complex));
}

export const cases: AccessCases = {
  collections: [
    {
      collection: POSTS,
      readers: ['pending', ...APPROVED_RESIDENTS, 'staff'],
      createRecord: createPost,
      listFields: ['complexId'],
    },
  ],
  operations: [
    {
      contract: savePostContract,
      callers: ['staff'],
      createInput: ({ complex }) => ({
        complexId: complex.id,
        postId: null,
        title: 'Title',
        body: 'Body',
        isAlert: true,
        alertEndsAt: null,
        imageUrl: null,
      }),
    },
    {
      contract: deletePostContract,
      callers: ['staff'],
      createInput: async (fixture) => ({
        complexId: fixture.complex.id,
        postId: (await createPost(fixture)).id,
      }),
    },
  ],
};
