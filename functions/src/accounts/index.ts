import type { Topic } from '@/functions/src/core/operation';

import { changeName } from './changeName';
import { changePassword } from './changePassword';
import { confirmContact } from './confirmContact';
import { deleteAccount } from './deleteAccount';
import { finishSignIn } from './finishSignIn';

export const accountsTopic: Topic = {
  operations: [finishSignIn, changeName, changePassword, confirmContact, deleteAccount],
};
