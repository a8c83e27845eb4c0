import { uploadPhotoContract } from '@/domain/operations/photos';
import { PHOTOS } from '@/domain/photo';
import { type AccessCases, APPROVED_RESIDENTS } from '@/test/access/types';
import { buildPhoto, buildPhotoContent } from '@/test/factories/photos';

export const cases: AccessCases = {
  collections: [
    {
      description: 'not attached yet',
      collection: PHOTOS,
      readers: ['approved'],
      createRecord: ({ server, users }) =>
        server.database.putRecord(PHOTOS, buildPhoto(users.approved.id)),
      listFields: null,
    },
  ],
  operations: [
    {
      contract: uploadPhotoContract,
      callers: [...APPROVED_RESIDENTS, 'staff', 'otherStaff', 'partner', 'otherPartner'],
      createInput: buildPhotoContent,
    },
  ],
};
