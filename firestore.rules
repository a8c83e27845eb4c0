rules_version = '2';

// The client writes three things: its own profile fields, read marks and feedback.
// Every other write is an operation on the server. A collection without a rule is server-only.
service cloud.firestore {
  match /databases/{database}/documents {
    function getRecord(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }
    function getUser() {
      return getRecord('users', request.auth.uid);
    }
    // False for an Auth account without a profile, and for a session older than a password reset.
    function isUser() {
      return request.auth != null && request.auth.token.auth_time >= getUser().sessionsValidAfter;
    }
    function isOwner(userId) {
      return isUser() && userId == request.auth.uid;
    }
    function isStaff(complexId) {
      return isUser() && getUser().role == 'staff' && complexId in getUser().roleComplexIds;
    }
    function isPartner(partnerId) {
      return partnerId != null
        && isUser() && getUser().role == 'partner' && getUser().partnerId == partnerId;
    }
    function isMember(apartmentId) {
      return isUser()
        && getRecord('memberships', request.auth.uid + '_' + apartmentId).status == 'approved';
    }
    function isAuthor(record) {
      return isOwner(record.userId) && isMember(record.apartmentId);
    }
    function isApprovedIn(complexId) {
      return isUser() && complexId in getUser().approvedComplexIds;
    }
    function isText(value, minimumLength, maximumLength) {
      return value is string && value.size() >= minimumLength && value.size() <= maximumLength;
    }

    function canReadPost(post) {
      return (isUser() && post.complexId in getUser().residentComplexIds) || isStaff(post.complexId);
    }
    function canReadApartmentRecord(record) {
      return isMember(record.apartmentId) || isStaff(record.complexId);
    }
    function isPaidOrderOfPartner(record) {
      return record.isPaid == true && isPartner(record.partnerId);
    }
    function canReadRequest(record) {
      return isAuthor(record) || isStaff(record.complexId) || isPaidOrderOfPartner(record);
    }
    // Staff see that a shop order exists, but neither its items nor its comments.
    function canReadRequestContent(record) {
      return isAuthor(record)
        || (record.register == 'management' && isStaff(record.complexId))
        || isPaidOrderOfPartner(record);
    }
    function canReadCatalog(complexId, partnerId) {
      return isApprovedIn(complexId) || isStaff(complexId) || isPartner(partnerId);
    }
    function canReadPass(pass) {
      return (pass.isArchived == false && isMember(pass.apartmentId)) || isStaff(pass.complexId);
    }
    function canReadParent(collection, parent) {
      return (collection == 'posts' && canReadPost(parent))
        || (collection == 'requests' && canReadRequest(parent))
        || (collection == 'readings' && canReadApartmentRecord(parent))
        || (collection == 'partners' && canReadCatalog(parent.complexId, parent.id))
        || (collection == 'catalogItems' && canReadCatalog(parent.complexId, parent.partnerId));
    }

    match /users/{userId} {
      // An outdated session may read its own profile, which is how it learns that it has ended.
      allow get: if request.auth != null && userId == request.auth.uid && resource != null;
      allow update: if isOwner(userId)
        && request.resource.data.diff(resource.data).affectedKeys()
          .hasOnly(['name', 'language', 'mutedNotificationKinds'])
        && isText(request.resource.data.name, 1, 100)
        && request.resource.data.language in ['ru', 'en']
        && request.resource.data.mutedNotificationKinds is list
        && request.resource.data.mutedNotificationKinds.size() <= 7
        && request.resource.data.mutedNotificationKinds
          .hasOnly(['alerts', 'bills', 'requests', 'meters', 'votes', 'passes', 'account']);
    }

    match /postReads/{readId} {
      allow read: if isOwner(resource.data.userId);
      allow create, update: if isOwner(request.resource.data.userId)
        && request.resource.data.keys()
          .hasOnly(['id', 'postId', 'userId', 'complexId', 'publishedAt', 'isAlert', 'readAt'])
        && readId == request.auth.uid + '_' + request.resource.data.postId
        && request.resource.data.id == readId
        && request.resource.data.readAt is int
        && request.resource.data.publishedAt is int
        && request.resource.data.isAlert is bool
        && request.resource.data.complexId == getRecord('posts', request.resource.data.postId).complexId
        && canReadPost(request.resource.data);
    }

    match /feedback/{feedbackId} {
      // A retry after a lost reply repeats the same message.
      allow update: if isOwner(resource.data.userId)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['at'])
        && request.resource.data.at is int;
      allow create: if isOwner(request.resource.data.userId)
        && request.resource.data.keys().hasOnly(['id', 'userId', 'text', 'appVersion', 'device', 'at'])
        && request.resource.data.id == feedbackId
        && isText(request.resource.data.text, 1, 4000)
        && isText(request.resource.data.appVersion, 1, 40)
        && isText(request.resource.data.device, 1, 120)
        && request.resource.data.at is int;
    }

    match /complexes/{id} {
      allow read: if isUser();
    }
    match /apartments/{id} {
      allow read: if isStaff(resource.data.complexId) || isMember(id);
    }
    match /memberships/{id} {
      allow read: if isOwner(resource.data.userId) || isStaff(resource.data.complexId);
    }
    match /notifications/{id} {
      allow read: if isOwner(resource.data.userId);
    }
    match /posts/{id} {
      allow read: if canReadPost(resource.data);
    }
    match /photos/{id} {
      allow get: if resource.data.parentId == null
        ? isOwner(resource.data.userId)
        : canReadParent(
            resource.data.parentCollection,
            getRecord(resource.data.parentCollection, resource.data.parentId));
    }

    match /bills/{id} {
      allow read: if canReadApartmentRecord(resource.data);
    }
    match /payments/{id} {
      allow read: if isAuthor(resource.data) || isStaff(resource.data.complexId);
    }

    match /requests/{id} {
      allow read: if canReadRequest(resource.data);
    }
    match /requestEvents/{id} {
      allow read: if canReadRequestContent(getRecord('requests', resource.data.requestId))
        || (resource.data.type == 'status'
          && canReadRequest(getRecord('requests', resource.data.requestId)));
    }
    match /orders/{id} {
      allow read: if canReadRequestContent(resource.data);
    }
    match /partners/{id} {
      allow read: if canReadCatalog(resource.data.complexId, id);
    }
    match /catalogItems/{id} {
      allow read: if canReadCatalog(resource.data.complexId, resource.data.partnerId);
    }

    match /meters/{id} {
      allow read: if canReadApartmentRecord(resource.data);
    }
    match /readings/{id} {
      allow read: if canReadApartmentRecord(resource.data);
    }
    match /votes/{id} {
      allow read: if isApprovedIn(resource.data.complexId) || isStaff(resource.data.complexId);
    }
    match /ballots/{id} {
      allow read: if isAuthor(resource.data);
    }
    match /passes/{id} {
      allow read: if canReadPass(resource.data);
    }
    match /passEntries/{id} {
      allow read: if isStaff(resource.data.complexId)
        || (isUser() && getUser().role == 'guard' && resource.data.complexId in getUser().roleComplexIds)
        || canReadPass(getRecord('passes', resource.data.passId));
    }

    match /imports/{id} {
      allow read: if isStaff(resource.data.complexId);
    }
    match /invitations/{id} {
      allow read: if isStaff(resource.data.complexId);
    }
    match /activityEntries/{id} {
      allow read: if isStaff(resource.data.complexId);
    }
  }
}
