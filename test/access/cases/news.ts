import { deletePostContract, savePostContract } from '@/domain/operations/news';
import { POST_READS, POSTS } from '@/domain/post';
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
    {
      collection: POST_READS,
      readers: ['approved'],
      createRecord: ({ server, complex, users }) =>
        server.database.putRecord(POST_READS, {
          id: 'mark',
          userId: users.approved.id,
          complexId: complex.id,
        }),
      listFields: ['userId', 'complexId'],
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
