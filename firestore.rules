rules_version = '2';

// A client writes only documents that it owns. Every path without a match is denied.
// The numeric limits repeat domain/limits.ts.
service cloud.firestore {
  match /databases/{database}/documents {
    function getData(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    // Anyone can register any address; only verifyEmailCode sets the provenEmail claim.
    function isProven() {
      return request.auth != null
        && request.auth.token.provenEmail == request.auth.token.email.lower();
    }

    function isUser(userId) {
      return isProven() && request.auth.uid == userId;
    }

    function buildOwnId(prefix) {
      return prefix + '_' + request.auth.uid;
    }

    // For a document that its owner may read before it exists.
    function isOwnId(id) {
      return isProven() && id.matches('.+_' + request.auth.uid);
    }

    function isMember(groupId) {
      return isProven()
        && isId(groupId)
        && getData('memberships', buildOwnId(groupId)).leftAt == null
        && getData('groups', groupId).deletedAt == null;
    }

    function hasExactly(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9][\\w-]{0,127}');
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    // Rules have no loops, so the items are joined and matched at once. The split comparison
    // rejects items that are not strings or that contain the separator.
    function isStringSet(list, maxCount, itemPattern) {
      return list is list
        && list.size() <= maxCount
        && list.toSet().size() == list.size()
        && (list.size() == 0
          || (list.join(' ').split(' ') == list
            && (list.join(' ') + ' ').matches('(' + itemPattern + ' )+')));
    }

    // Rules cannot fold case outside ASCII: allow a-z, 0-9, underscore and all other scripts.
    function isTagSet(list, maxCount) {
      return isStringSet(list, maxCount, '[^\\x00-\\x2f\\x3a-\\x5e\\x60\\x7b-\\x7f]{1,120}');
    }

    match /users/{userId} {
      function isValidProfile(data) {
        return hasExactly(data, ['email', 'displayName', 'city', 'cityKey', 'interests', 'createdAt'])
          && data.email == request.auth.token.provenEmail
          && isText(data.displayName, 2, 40)
          && ((data.city == null && data.cityKey == null)
            || (isText(data.city, 2, 60) && isText(data.cityKey, 1, 240)))
          && isTagSet(data.interests, 20);
      }

      allow get: if isUser(userId);
      allow create: if isUser(userId)
        && isValidProfile(request.resource.data)
        && request.resource.data.createdAt == request.time;
      allow update: if isUser(userId)
        && isValidProfile(request.resource.data)
        && changesOnly(['displayName', 'city', 'cityKey', 'interests']);
    }

    match /groups/{groupId} {
      allow get: if isMember(groupId);
    }

    match /memberships/{membershipId} {
      allow read: if isUser(resource.data.userId);
      allow update: if isUser(resource.data.userId)
        && isMember(resource.data.groupId)
        && changesOnly(['notifyMode', 'notifyRelevant', 'silencedTags'])
        && request.resource.data.notifyMode in ['all', 'mentions', 'off']
        && request.resource.data.notifyRelevant is bool
        && isTagSet(request.resource.data.silencedTags, 100);
    }

    match /readStates/{readStateId} {
      function isValidCursor(name) {
        let cursor = request.resource.data[name];
        return cursor is timestamp
          && cursor <= request.time
          && (resource == null || cursor >= resource.data[name]);
      }

      function isValidReadState(data) {
        return hasExactly(data,
            ['groupId', 'userId', 'allReadAt', 'relevantReadAt', 'retagReadAt', 'lastActiveAt'])
          && isUser(data.userId)
          && readStateId == buildOwnId(data.groupId)
          && isValidCursor('allReadAt')
          && isValidCursor('relevantReadAt')
          && isValidCursor('retagReadAt')
          && data.lastActiveAt == request.time
          && isMember(data.groupId);
      }

      allow get: if isOwnId(readStateId);
      allow list: if isUser(resource.data.userId);
      allow create, update: if isValidReadState(request.resource.data);
    }

    match /channels/{channelId} {
      allow read: if isMember(resource.data.groupId);
    }

    match /groupTags/{groupTagId} {
      allow read: if isMember(resource.data.groupId);
    }

    match /messages/{messageId} {
      function hasValidContent(data) {
        return hasExactly(data, [
            'groupId', 'channelId', 'authorId', 'authorName', 'text', 'tags', 'mentions', 'city',
            'cityKey', 'parentId', 'replyCount', 'pinned', 'pinnedBy', 'clientId', 'createdAt',
            'changedAt', 'retaggedAt', 'deletedAt'
          ])
          && isId(messageId)
          && data.clientId == messageId
          && isText(data.text, 1, 4000)
          && data.text.trim().size() > 0
          && isTagSet(data.tags, 20)
          && isStringSet(data.mentions, 20, '[A-Za-z0-9][\\w-]{0,127}')
          && data.createdAt == request.time
          && data.replyCount is int && data.replyCount == 0
          && data.pinned == false
          && [data.pinnedBy, data.changedAt, data.retaggedAt, data.deletedAt].hasOnly([null]);
      }

      function matchesProfile(data) {
        let profile = getData('users', request.auth.uid);
        return data.authorName == profile.displayName
          && data.city == profile.city
          && data.cityKey == profile.cityKey;
      }

      function isInOpenChannel(data) {
        let channel = getData('channels', data.channelId);
        return isId(data.channelId) && channel.groupId == data.groupId && !channel.archived;
      }

      function isInValidThread(data) {
        let parent = getData('messages', data.parentId);
        return isId(data.parentId) && parent.channelId == data.channelId && parent.parentId == null;
      }

      // A send first gets its own id, to learn whether an earlier attempt was committed.
      allow get: if isProven() && (resource == null || resource.data.authorId == request.auth.uid);
      allow read: if isMember(resource.data.groupId);
      allow create: if isUser(request.resource.data.authorId)
        && hasValidContent(request.resource.data)
        && isMember(request.resource.data.groupId)
        && matchesProfile(request.resource.data)
        && isInOpenChannel(request.resource.data)
        && (request.resource.data.parentId == null || isInValidThread(request.resource.data));
    }

    match /threadFollows/{followId} {
      function isValidFollow(data) {
        return hasExactly(data, ['userId', 'messageId', 'createdAt'])
          && isUser(data.userId)
          && isId(data.messageId)
          && followId == buildOwnId(data.messageId)
          && data.createdAt == request.time
          && isMember(getData('messages', data.messageId).groupId);
      }

      allow read, delete: if isUser(resource.data.userId);
      allow create: if isValidFollow(request.resource.data);
    }

    match /blocks/{blockId} {
      function isValidBlock(data) {
        return hasExactly(data, ['userId', 'blockedId', 'blockedName'])
          && isUser(data.userId)
          && isId(data.blockedId)
          && data.blockedId != data.userId
          && blockId == buildOwnId(data.blockedId)
          && isText(data.blockedName, 2, 40);
      }

      allow read, delete: if isUser(resource.data.userId);
      allow create, update: if isValidBlock(request.resource.data);
    }

    match /gigs/{gigId} {
      function isValidGig(data) {
        return hasExactly(data, [
            'groupId', 'posterId', 'posterName', 'title', 'description', 'kind', 'city',
            'budgetText', 'status', 'createdAt'
          ])
          && isId(gigId)
          && isUser(data.posterId)
          && isText(data.title, 5, 80)
          && isText(data.description, 0, 2000)
          && data.kind in ['gig', 'job']
          && (data.city == null || isText(data.city, 2, 60))
          && (data.budgetText == null || isText(data.budgetText, 1, 60))
          && data.status == 'open'
          && data.createdAt == request.time
          && data.posterName == getData('users', request.auth.uid).displayName
          && isMember(data.groupId);
      }

      // Posting first gets its own id, to learn whether an earlier attempt was committed.
      allow get: if isProven() && resource == null;
      allow read: if isMember(resource.data.groupId);
      allow create: if isValidGig(request.resource.data);
      allow update: if isUser(resource.data.posterId)
        && changesOnly(['status'])
        && request.resource.data.status == 'closed';
    }

    match /gigInterests/{interestId} {
      function isValidInterest(data) {
        let gig = getData('gigs', data.gigId);
        return hasExactly(data,
            ['gigId', 'groupId', 'posterId', 'userId', 'userName', 'note', 'createdAt'])
          && isUser(data.userId)
          && isId(data.gigId)
          && interestId == buildOwnId(data.gigId)
          && isText(data.note, 0, 300)
          && data.createdAt == request.time
          && data.userName == getData('users', request.auth.uid).displayName
          && data.groupId == gig.groupId
          && data.posterId == gig.posterId
          && gig.posterId != request.auth.uid
          && gig.status == 'open'
          && isMember(gig.groupId);
      }

      allow get: if isOwnId(interestId);
      allow read: if isUser(resource.data.posterId);
      allow create: if isValidInterest(request.resource.data);
      allow delete: if isUser(resource.data.userId);
    }

    match /config/{name} {
      allow get: if isProven() && name in ['flags', 'microApps'];
    }
  }
}
