rules_version = '2';

// Everything that is not allowed below is denied. Cloud Functions and the console bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {

    // Sessions. Anyone can create an Auth user, so a session counts only when its custom token
    // carries the key of a live, server-written account.

    function getAccount() {
      return get(/databases/$(database)/documents/accounts/$(request.auth.uid)).data;
    }

    function hasSession() {
      return request.auth != null
        && request.auth.token.firebase.sign_in_provider == 'custom'
        && request.auth.token.sessionKey == getAccount().sessionKey;
    }

    function canReadAs(memberId) {
      return request.auth != null && request.auth.uid == memberId && hasSession();
    }

    function canWriteAs(memberId) {
      return canReadAs(memberId) && getAccount().status == 'active';
    }

    // The SDK repeats a delete whose answer was lost. The repeat changes nothing, and must not look like a failure.
    function isRepeatedDelete() {
      return resource == null && canWriteAs(request.auth.uid);
    }

    // Field checks.

    function hasFields(fields) {
      return request.resource.data.keys().hasOnly(fields) && request.resource.data.keys().hasAll(fields);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    // The zod schemas count code points, while size() counts an emoji as two. A regex `.` matches one code point.
    function isString(value, maxLength) {
      return value is string && (value.size() <= maxLength || value.replace('.', '_').size() <= maxLength);
    }

    // The class is what JavaScript's trim() removes. The rules' own trim() knows only ASCII white space.
    function isText(value, maxLength) {
      return isString(value, maxLength) && !value.matches('[\\s\\v\\p{Z}\\x{FEFF}]*');
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}');
    }

    function isOptionalId(value) {
      return value == null || isId(value);
    }

    function isCountryCode(value) {
      return value.matches('[A-Z]{2}');
    }

    // The second condition refuses a day that its month does not have.
    function isDate(value) {
      return value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])')
        && timestamp.date(int(value[0:4]), int(value[5:7]), int(value[8:10])).day() == int(value[8:10]);
    }

    function isOptionalDate(value) {
      return value == null || isDate(value);
    }

    // Rules have no loop, so the items are checked as one joined string.
    function isListOf(value, itemPattern, maxCount) {
      return value is list && value.size() <= maxCount && (value.size() == 0
        || (value.join(',').split(',') == value
          && value.join(',').matches(itemPattern + '(,' + itemPattern + ')*')));
    }

    // A base64 JPEG starts with /9j/.
    function isPhoto(value) {
      return isString(value, 270000) && value[0:4] == '/9j/';
    }

    function isThumbnail(value) {
      return isPhoto(value) && value.size() <= 30000;
    }

    // Editorial content.

    match /countries/{id} { allow read: if true; }
    match /guides/{id} { allow read: if resource == null || resource.data.published == true; }
    match /benefits/{id} { allow read: if true; }
    match /scamArticles/{id} { allow read: if true; }
    match /glossaryTerms/{id} { allow read: if true; }
    match /journeySteps/{id} { allow read: if true; }
    match /rates/{id} { allow read: if true; }

    // Members.

    match /accounts/{memberId} { allow get: if canReadAs(memberId); }
    match /signInMethods/{id} { allow read: if canReadAs(resource.data.memberId); }
    match /memberCards/{memberId} { allow get: if true; }
    match /mentors/{memberId} { allow read: if hasSession(); }

    match /memberPhotos/{memberId} {
      allow get: if hasSession();
      allow create, update: if canWriteAs(memberId) && hasFields(['image'])
        && isThumbnail(request.resource.data.image);
      allow delete: if canWriteAs(memberId);
    }

    match /users/{memberId} {
      function isValidProfile(data) {
        return isText(data.displayName, 50)
          && (data.homeCountry == null || isCountryCode(data.homeCountry))
          && (data.selectedCountry == null || isCountryCode(data.selectedCountry))
          && isListOf(data.languages, '[a-z]{2,3}(-[A-Za-z]{2,4})?', 8)
          && isOptionalId(data.photoVersion);
      }

      allow get: if canReadAs(memberId);
      allow create: if canWriteAs(memberId)
        && hasFields(['displayName', 'homeCountry', 'selectedCountry', 'languages', 'photoVersion',
                      'createdAt', 'acceptedRulesAt'])
        && isValidProfile(request.resource.data)
        && request.resource.data.createdAt == request.time
        && request.resource.data.acceptedRulesAt == request.time;
      allow update: if canWriteAs(memberId)
        && changesOnly(['displayName', 'homeCountry', 'selectedCountry', 'languages', 'photoVersion'])
        && isValidProfile(request.resource.data);

      match /inbox/{conversationId} { allow read: if canReadAs(memberId); }

      match /savedItems/{id} {
        function isValidSavedItem(data) {
          return hasFields(['itemType', 'itemId', 'countryCode', 'title', 'savedAt'])
            && data.itemType in ['guide', 'benefit', 'job', 'stay']
            && isId(data.itemId) && id == data.itemType + '_' + data.itemId
            && isCountryCode(data.countryCode) && isString(data.title, 200)
            && data.savedAt == request.time;
        }

        allow read: if canReadAs(memberId);
        allow create, update: if canWriteAs(memberId) && isValidSavedItem(request.resource.data);
        allow delete: if canWriteAs(memberId);
      }

      match /moves/{countryCode} {
        function isValidMove(data) {
          return data.keys().hasOnly(['movers', 'arrival', 'moveIn', 'workStart', 'studyStart',
                                      'isPromptDismissed', 'isChecklistStarted'])
            && isCountryCode(countryCode)
            && isListOf(data.get('movers', []), '(relocating|studying|working|travelling|family|startingOver)', 6)
            && isOptionalDate(data.get('arrival', null)) && isOptionalDate(data.get('moveIn', null))
            && isOptionalDate(data.get('workStart', null)) && isOptionalDate(data.get('studyStart', null))
            && data.get('isPromptDismissed', false) is bool && data.get('isChecklistStarted', false) is bool;
        }

        allow read: if canReadAs(memberId);
        allow create, update: if canWriteAs(memberId) && isValidMove(request.resource.data);
      }

      match /journeyItems/{id} {
        function isValidJourneyItem(data) {
          return data.keys().hasOnly(['countryCode', 'title', 'templateId', 'done', 'doneAt', 'isDismissed',
                                      'dueDate', 'createdAt'])
            && isCountryCode(data.countryCode) && isText(data.title, 120)
            && data.get('templateId', null) in [null, id]
            && data.get('done', false) is bool && data.get('isDismissed', false) is bool
            && (data.get('doneAt', null) == null || data.doneAt <= request.time)
            && data.get('createdAt', request.time) <= request.time
            && isOptionalDate(data.get('dueDate', null));
        }

        allow read: if canReadAs(memberId);
        allow create, update: if canWriteAs(memberId) && isValidJourneyItem(request.resource.data);
        allow delete: if canWriteAs(memberId);
      }

      match /votes/{tipId} {
        function isVotable(tip) {
          return tip.status == 'visible' && tip.authorId != memberId;
        }

        allow read: if canReadAs(memberId);
        allow create, update: if canWriteAs(memberId) && request.resource.data == {'tipId': tipId}
          && isVotable(get(/databases/$(database)/documents/tips/$(tipId)).data);
        allow delete: if canWriteAs(memberId);
      }

      match /blocks/{blockedId} {
        allow read: if canReadAs(memberId);
        allow create, update: if canWriteAs(memberId) && blockedId != memberId && isId(blockedId)
          && request.resource.data == {'blockedId': blockedId};
        allow delete: if canWriteAs(memberId);
      }

      // A report cannot be changed or deleted, so one that an editor has retired cannot be made again.
      match /reports/{id} {
        function isValidReport(data) {
          return hasFields(['targetType', 'targetId', 'conversationId', 'reason', 'createdAt'])
            && data.targetType in ['tip', 'thread', 'reply', 'job', 'stay', 'message', 'mentorRequest',
                                   'application', 'member']
            && isId(data.targetId) && id == data.targetType + '_' + data.targetId
            && (data.targetType == 'message' ? isId(data.conversationId) : data.conversationId == null)
            && data.reason in ['scam', 'abuse', 'misleading', 'spam']
            && data.createdAt == request.time;
        }

        allow read: if canReadAs(memberId);
        allow create: if canWriteAs(memberId) && isValidReport(request.resource.data);
      }
    }

    // Posts. A new post starts visible with its totals at zero; only the server changes those fields.

    function isNewPost(id, data) {
      return isId(id) && canWriteAs(data.authorId) && data.status == 'visible' && data.createdAt == request.time;
    }

    function isReadablePost() {
      return resource == null || resource.data.status == 'visible';
    }

    function isOwnVisiblePost() {
      return canWriteAs(resource.data.authorId) && resource.data.status == 'visible';
    }

    function isPostEdit(fields) {
      return isOwnVisiblePost() && changesOnly(fields.concat(['editedAt']))
        && request.resource.data.editedAt == request.time;
    }

    match /tips/{id} {
      function isValidTip(data) {
        return isCountryCode(data.countryCode) && isText(data.title, 120) && isText(data.body, 2000)
          && data.topic in ['arrival', 'housing', 'health', 'banking', 'education', 'work'];
      }

      allow read: if isReadablePost();
      allow create: if isNewPost(id, request.resource.data) && isValidTip(request.resource.data)
        && hasFields(['countryCode', 'authorId', 'topic', 'title', 'body', 'votes', 'status', 'createdAt'])
        && request.resource.data.votes == 0;
      allow update: if isPostEdit(['topic', 'title', 'body']) && isValidTip(request.resource.data);
      allow delete: if isRepeatedDelete() || isOwnVisiblePost();
    }

    match /threads/{id} {
      function isValidThread(data) {
        return isCountryCode(data.countryCode) && isText(data.title, 120) && isText(data.body, 5000);
      }

      allow read: if hasSession() && isReadablePost();
      allow create: if isNewPost(id, request.resource.data) && isValidThread(request.resource.data)
        && hasFields(['countryCode', 'authorId', 'title', 'body', 'replyCount', 'status', 'createdAt',
                      'lastActivityAt'])
        && request.resource.data.replyCount == 0
        && request.resource.data.lastActivityAt == request.time;
      allow update: if isPostEdit(['title', 'body']) && isValidThread(request.resource.data);
      allow delete: if isRepeatedDelete() || isOwnVisiblePost();
    }

    match /replies/{id} {
      allow read: if hasSession() && isReadablePost();
      allow create: if isNewPost(id, request.resource.data) && isText(request.resource.data.body, 5000)
        && hasFields(['threadId', 'authorId', 'body', 'status', 'createdAt'])
        && isId(request.resource.data.threadId)
        && get(/databases/$(database)/documents/threads/$(request.resource.data.threadId)).data.status == 'visible';
      allow update: if isPostEdit(['body']) && isText(request.resource.data.body, 5000);
      allow delete: if isRepeatedDelete() || isOwnVisiblePost();
    }

    // Listings.

    function isReadableListing() {
      return resource == null || resource.data.status in ['open', 'closed'] || canReadAs(resource.data.ownerId);
    }

    function isValidListing(data) {
      return canWriteAs(data.ownerId) && isText(data.title, 120) && isText(data.city, 80)
        && data.status in ['open', 'closed'] && isCountryCode(data.countryCode)
        && data.timeZone in get(/databases/$(database)/documents/countries/$(data.countryCode)).data.timeZones;
    }

    function isNewListing(id, fields) {
      return isId(id) && isValidListing(request.resource.data) && request.resource.data.createdAt == request.time
        && hasFields(fields.concat(['title', 'city', 'timeZone', 'status', 'countryCode', 'ownerId', 'createdAt']));
    }

    function isListingEdit(fields) {
      return resource.data.status != 'hidden' && isValidListing(request.resource.data)
        && changesOnly(fields.concat(['title', 'city', 'timeZone', 'status']));
    }

    match /jobs/{id} {
      function getJobFields() {
        return ['employer', 'type', 'description', 'closesAt'];
      }

      function isValidJob(data) {
        return isText(data.employer, 80) && data.type in ['full', 'part', 'contract', 'volunteer']
          && isText(data.description, 5000) && isDate(data.closesAt);
      }

      allow read: if isReadableListing();
      allow create: if isNewListing(id, getJobFields()) && isValidJob(request.resource.data);
      allow update: if isListingEdit(getJobFields()) && isValidJob(request.resource.data);
    }

    match /stays/{stayId} {
      function getStayFields() {
        return ['nightlyPrice', 'currency', 'capacity', 'rules', 'photos', 'thumbnail'];
      }

      function isValidStay(data) {
        return data.nightlyPrice.matches('[0-9]{1,12}([.][0-9]{1,4})?') && data.currency.matches('[A-Z]{3}')
          && data.capacity is int && data.capacity >= 1 && data.capacity <= 50
          && isString(data.rules, 5000) && isListOf(data.photos, '[A-Za-z0-9_-]{1,40}', 5)
          && (data.thumbnail == null || isThumbnail(data.thumbnail));
      }

      allow read: if isReadableListing();
      allow create: if isNewListing(stayId, getStayFields()) && isValidStay(request.resource.data);
      allow update: if isListingEdit(getStayFields()) && isValidStay(request.resource.data);

      match /photos/{photoId} {
        function getStayAfter() {
          return getAfter(/databases/$(database)/documents/stays/$(stayId)).data;
        }

        function canEditStay() {
          return canWriteAs(getStayAfter().ownerId) && getStayAfter().status != 'hidden';
        }

        allow get: if get(/databases/$(database)/documents/stays/$(stayId)).data.status != 'hidden';
        allow create, update: if canEditStay() && photoId in getStayAfter().photos
          && hasFields(['image', 'thumbnail'])
          && isPhoto(request.resource.data.image) && isThumbnail(request.resource.data.thumbnail);
        allow delete: if canEditStay();
      }
    }

    // Requests between two members are written only through callables.

    match /mentorRequests/{id} {
      allow read: if canReadAs(resource.data.fromId) || canReadAs(resource.data.mentorId);
    }

    match /applications/{id} {
      allow read: if canReadAs(resource.data.applicantId) || canReadAs(resource.data.ownerId);
    }

    match /bookings/{id} {
      allow read: if canReadAs(resource.data.guestId) || canReadAs(resource.data.ownerId);
    }

    // Messaging. The server creates a conversation for a tie, and sets isOpen while one lasts. Members read their
    // inbox entry and not the conversation, whose `unread` would tell a stranger that their request was opened.

    match /conversations/{conversationId} {
      function getConversation() {
        return get(/databases/$(database)/documents/conversations/$(conversationId)).data;
      }

      function isParticipant() {
        return hasSession() && request.auth.uid in getConversation().memberIds;
      }

      function hasBlocked(blockerId, blockedId) {
        return exists(/databases/$(database)/documents/users/$(blockerId)/blocks/$(blockedId));
      }

      // Blocks are read here as well as by the trigger that sets isOpen, so that they apply at once.
      function canSendAs(senderId) {
        let memberIds = getConversation().memberIds;
        return canWriteAs(senderId) && senderId in memberIds && getConversation().isOpen
          && !hasBlocked(memberIds[0], memberIds[1]) && !hasBlocked(memberIds[1], memberIds[0]);
      }

      match /messages/{messageId} {
        function isValidMessage(data) {
          return hasFields(['senderId', 'text', 'sentAt', 'replyToId', 'guideId', 'thumbnail', 'deletedAt'])
            && isId(messageId) && isString(data.text, 2000)
            && (isText(data.text, 2000) || data.guideId != null || data.thumbnail != null)
            && isOptionalId(data.replyToId) && isOptionalId(data.guideId)
            && (data.thumbnail == null || isThumbnail(data.thumbnail))
            && data.sentAt == request.time && data.deletedAt == null;
        }

        // A deleted message stays as an empty document, so that a late retry cannot send it again.
        function isTombstone(data) {
          return data == {
            'senderId': resource.data.senderId, 'sentAt': resource.data.sentAt, 'deletedAt': request.time,
            'text': '', 'replyToId': null, 'guideId': null, 'thumbnail': null
          };
        }

        allow read: if isParticipant();
        allow create: if canSendAs(request.resource.data.senderId) && isValidMessage(request.resource.data);
        allow update: if canWriteAs(resource.data.senderId) && isTombstone(request.resource.data);
      }

      match /photos/{messageId} {
        function isOwnPhotoMessage(message) {
          return message.senderId == request.auth.uid && message.thumbnail != null;
        }

        allow get: if isParticipant();
        allow create: if canSendAs(request.resource.data.senderId)
          && hasFields(['senderId', 'image']) && isPhoto(request.resource.data.image)
          && isOwnPhotoMessage(
            getAfter(/databases/$(database)/documents/conversations/$(conversationId)/messages/$(messageId)).data);
        allow delete: if (isRepeatedDelete() && isParticipant()) || canWriteAs(resource.data.senderId);
      }

      match /states/{memberId} {
        // The bounds also refuse NaN and infinity, which would make the recount fail for both members.
        function isPastMillis(value) {
          return value is number && value >= 0 && value <= request.time.toMillis();
        }

        function isAfter(marker, previous) {
          return marker.sentAt > previous.sentAt || (marker.sentAt == previous.sentAt && marker.id > previous.id);
        }

        // A marker never moves back, so a second device cannot make read messages unread.
        function isValidMarker(marker) {
          let previous = resource == null ? null : resource.data.get('readThrough', null);
          return marker == previous || (marker.keys().hasOnly(['id', 'sentAt']) && isId(marker.id)
            && isPastMillis(marker.sentAt) && (previous == null || isAfter(marker, previous)));
        }

        function isValidState(data) {
          return data.keys().hasOnly(['readThrough', 'archivedThrough', 'isMuted', 'isAccepted'])
            && isValidMarker(data.get('readThrough', null))
            && (data.get('archivedThrough', null) == null || isPastMillis(data.archivedThrough))
            && data.get('isMuted', false) is bool && data.get('isAccepted', false) is bool;
        }

        allow create, update: if canWriteAs(memberId) && isParticipant() && isValidState(request.resource.data);
      }

      match /typing/{memberId} {
        allow get: if isParticipant();
        allow create, update: if canSendAs(memberId) && request.resource.data == {'typedAt': request.time};
      }
    }
  }
}
