import Joi from 'joi';

import { contactSchema } from '@/domain/contact';
import { type Invitation, TEAM_ROLES, type TeamRole } from '@/domain/invitation';
import { idSchema } from '@/domain/schemas';

import { defineMutation, defineQuery } from './contract';

export interface TeamMember {
  id: string;
  name: string;
  contact: string;
  role: TeamRole;
  partnerName: string | null;
}

/** An invitation without the fields that only the server uses. */
export type ListedInvitation = Omit<Invitation, 'deleteAt' | 'invitedBy'>;

export interface Team {
  members: TeamMember[];
  invitations: ListedInvitation[];
  /** The partners for which an operator can be invited. */
  partners: { id: string; name: string }[];
}

export const getTeamContract = defineQuery<{ complexId: string }, Team>(
  'getTeam',
  Joi.object({ complexId: idSchema }),
);

export type InvitationDetails = Pick<Invitation, 'contact' | 'role' | 'partnerId'>;

const partnerIdSchema = Joi.any().custom((partnerId: unknown, helpers) =>
  idSchema.validate(partnerId).error ? helpers.error('invitationPartnerMissing') : partnerId,
);

export const invitationDetailsSchema = Joi.object({
  contact: contactSchema,
  role: Joi.valid(...TEAM_ROLES),
  partnerId: Joi.when('role', { is: 'partner', then: partnerIdSchema, otherwise: Joi.valid(null) }),
});

export type InviteMemberInput = InvitationDetails & { complexId: string };

export const inviteMemberContract = defineMutation<InviteMemberInput, { invitationId: string }>(
  'inviteMember',
  invitationDetailsSchema.keys({ complexId: idSchema }),
);

export const cancelInvitationContract = defineMutation<{ complexId: string; invitationId: string }>(
  'cancelInvitation',
  Joi.object({ complexId: idSchema, invitationId: idSchema }),
);

export const removeMemberContract = defineMutation<{ complexId: string; userId: string }>(
  'removeMember',
  Joi.object({ complexId: idSchema, userId: idSchema }),
);

export const listOwnInvitationsContract = defineQuery<object, ListedInvitation[]>(
  'listOwnInvitations',
  Joi.object({}),
);

export const answerInvitationContract = defineMutation<{
  invitationId: string;
  isAccepted: boolean;
}>('answerInvitation', Joi.object({ invitationId: idSchema, isAccepted: Joi.boolean() }));
