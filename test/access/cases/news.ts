import { deletePostContract, savePostContract } from '@/domain/operations/news';
import { POST_READS, POSTS } from '@/domain/post';
import { createPhotoCase } from '@/test/access/commonCases';
import { type AccessCases, type CollectionCase, APPROVED_RESIDENTS } from '@/test/access/types';
import { buildPost } from '@/test/factories/news';

function createPost({ server, complex }) {
  return server.database.putRecord(POSTS, buildPost(complex));
}

const postCase: CollectionCase = {
  collection: POSTS,
  readers: ['pending', ...APPROVED_RESIDENTS, 'staff'],
  createRecord: createPost,
  listFields: ['complexId'],
};

export const cases: AccessCases = {
  collections: [
    postCase,
    createPhotoCase(postCase),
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
