rules_version = '2';

// Anything without a rule here is denied. docs/data-model.md describes the documents, and
// functions/shared/limits.js holds the same limits for the app and the functions.
service cloud.firestore {
  match /databases/{database}/documents {
    // Who is asking

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function isModerator() {
      return request.auth != null
        && get(/databases/$(database)/documents/users/$(request.auth.uid)).data.role == 'moderator';
    }

    // An ID token outlives account deletion by up to an hour, and the profile does not.
    function hasAccount() {
      return exists(/databases/$(database)/documents/users/$(request.auth.uid));
    }

    function getBusiness(businessId) {
      return get(/databases/$(database)/documents/businesses/$(businessId)).data;
    }

    function isOwner(business) {
      return request.auth != null && request.auth.uid in business.ownerIds;
    }

    // Values

    // A pattern counts code points, as the app does. size() counts an emoji twice.
    function isOptionalText(value, maxLength) {
      return value is string && value.matches('(?s).{0,' + string(maxLength) + '}');
    }

    function isText(value, maxLength) {
      return isOptionalText(value, maxLength) && value.trim() != '';
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9][\\w-]{0,199}');
    }

    // Real dates of 2000 to 2099 only: every reader does calendar arithmetic on them.
    function getDatePattern() {
      return '20(\\d\\d-((0[1-9]|1[0-2])-(0[1-9]|1\\d|2[0-8])|(0[13-9]|1[0-2])-(29|30)|(0[13578]|1[02])-31)'
        + '|([02468][048]|[13579][26])-02-29)';
    }

    function isDate(value) {
      return value is string && value.matches(getDatePattern());
    }

    function isTime(value) {
      return value.matches('([01]\\d|2[0-3]):[0-5]\\d');
    }

    function isPosition(data) {
      return data.lat is number && data.lat >= -90 && data.lat <= 90
        && data.lng is number && data.lng >= -180 && data.lng <= 180;
    }

    function isPhotoPath(value) {
      return value.matches('/photos/[\\w-]{1,200}');
    }

    function isCategory(value) {
      return value in ['bar', 'restaurant', 'coffee', 'food_truck', 'popup', 'venue', 'market'];
    }

    function isEventType(value) {
      return value in ['live_music', 'trivia', 'karaoke', 'comedy', 'dj', 'market', 'festival', 'watch_party', 'other'];
    }

    function isCover(value) {
      return value == null || (value is number && value >= 0 && value <= 1000);
    }

    // Rules have no loops, so the entries are joined and matched as lines.
    function isStringList(values, maxCount, entryPattern) {
      return values is list && values.size() <= maxCount && (
        values.size() == 0 || (
          values.join('\n').matches(entryPattern + '(\n' + entryPattern + ')*')
          && values.join('\n').split('\n') == values
        )
      );
    }

    function hasExactly(data, fields) {
      return data.keys().toSet() == fields.toSet();
    }

    function getChangedFields() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function isUnchanged(field) {
      return resource != null && request.resource.data[field] == resource.data[field];
    }

    // A retried create arrives as an update that sets the server time again.
    function isServerTimeOrUnchanged(field) {
      return request.resource.data[field] == request.time || isUnchanged(field);
    }

    // Cities and businesses

    match /cities/{cityId} {
      allow read: if true;
    }

    // Only a visible business has an entry.
    match /mapEntries/{businessId} {
      allow read: if true;
    }

    match /businesses/{businessId} {
      function isPeriod(period) {
        return period.size() == 3 && period.day in [0, 1, 2, 3, 4, 5, 6]
          && (period.open + ' ' + period.close).matches('([01]\\d|2[0-3]):[0-5]\\d ([01]\\d|2[0-3]):[0-5]\\d');
      }

      function arePeriods(hours, count) {
        return count == 0 || (count <= 21 && isPeriod(hours[0])
          && (count < 2 || isPeriod(hours[1])) && (count < 3 || isPeriod(hours[2]))
          && (count < 4 || isPeriod(hours[3])) && (count < 5 || isPeriod(hours[4]))
          && (count < 6 || isPeriod(hours[5])) && (count < 7 || isPeriod(hours[6]))
          && (count < 8 || isPeriod(hours[7])) && (count < 9 || isPeriod(hours[8]))
          && (count < 10 || isPeriod(hours[9])) && (count < 11 || isPeriod(hours[10]))
          && (count < 12 || isPeriod(hours[11])) && (count < 13 || isPeriod(hours[12]))
          && (count < 14 || isPeriod(hours[13])) && (count < 15 || isPeriod(hours[14]))
          && (count < 16 || isPeriod(hours[15])) && (count < 17 || isPeriod(hours[16]))
          && (count < 18 || isPeriod(hours[17])) && (count < 19 || isPeriod(hours[18]))
          && (count < 20 || isPeriod(hours[19])) && (count < 21 || isPeriod(hours[20])));
      }

      function isMobile(business) {
        return business.category in ['food_truck', 'popup'];
      }

      // Only the server turns a fixed business into a mobile one, because it must drop the address.
      function isValidProfile(data) {
        return isText(data.name, 60)
          && isCategory(data.category) && isMobile(data) == isMobile(resource.data)
          && isStringList(data.tags, 10, '.{1,24}')
          && (data.phone == null || (isText(data.phone, 25) && data.phone.matches('\\+?[ ().-]*(\\d[ ().-]*){10,15}')))
          && (data.website == null || (isText(data.website, 300) && data.website.matches('https://\\S+')));
      }

      function isValidUpdate(data, changedFields) {
        let profileFields = ['name', 'category', 'tags', 'phone', 'website'];
        return changedFields.hasOnly(profileFields.concat(['hours', 'closedDates', 'updatedAt']))
          && data.updatedAt == request.time
          && (!changedFields.hasAny(profileFields) || isValidProfile(data))
          && (!('hours' in changedFields) || (data.hours is list && arePeriods(data.hours, data.hours.size())))
          && (!('closedDates' in changedFields) || isStringList(data.closedDates, 30, getDatePattern()));
      }

      allow read: if resource.data.hidden == false || isOwner(resource.data) || isModerator();
      allow update: if isOwner(resource.data) && isValidUpdate(request.resource.data, getChangedFields());
    }

    match /businessStats/{businessId} {
      allow get: if isOwner(getBusiness(businessId));
    }

    // Items

    function canReadItem() {
      return resource.data.hidden == false || isOwner(getBusiness(resource.data.businessId)) || isModerator();
    }

    function canCreateItem(itemId, collectionName, maxCount) {
      let data = request.resource.data;
      let business = getBusiness(data.businessId);
      return isOwner(business) && !business.hidden && business.itemCounts[collectionName] < maxCount
        && isId(itemId) && data.hidden == false && data.hiddenBy == null && data.hiddenReason == null;
    }

    function canUpdateItem() {
      return isOwner(getBusiness(resource.data.businessId))
        && !getChangedFields().hasAny(['businessId', 'hidden', 'hiddenBy', 'hiddenReason']);
    }

    // A retried delete finds no document.
    function canDeleteItem() {
      return request.auth != null && (resource == null || isOwner(getBusiness(resource.data.businessId)));
    }

    function hasItemFields(data, fields) {
      return hasExactly(data, fields.concat(['businessId', 'createdAt', 'hidden', 'hiddenBy', 'hiddenReason']))
        && isServerTimeOrUnchanged('createdAt');
    }

    // The quota counts future items only, so an item cannot be placed in the distant past.
    function isValidInterval(data) {
      return data.start is timestamp && data.end is timestamp
        && data.end > data.start && data.end <= data.start + duration.value(24, 'h')
        && (isUnchanged('end') || data.end > request.time - duration.value(2, 'd'))
        && (data.seriesId == null || isId(data.seriesId));
    }

    match /specials/{specialId} {
      function isValidSpecial(data) {
        return hasItemFields(data, ['title', 'deal', 'kind', 'days', 'date', 'start', 'end', 'soldOutDate', 'confirmedAt'])
          && isText(data.title, 60) && isText(data.deal, 200)
          && isTime(data.start) && isTime(data.end)
          && (data.soldOutDate == null || isDate(data.soldOutDate))
          && isServerTimeOrUnchanged('confirmedAt')
          && (data.kind == 'one_time'
            ? data.days == [] && isDate(data.date)
            : data.kind in ['happy_hour', 'daily'] && data.date == null && data.days is list
              && data.days.size() > 0 && data.days.size() <= 7 && data.days.hasOnly([0, 1, 2, 3, 4, 5, 6]));
      }

      allow read: if canReadItem();
      allow create: if canCreateItem(specialId, 'specials', 50) && isValidSpecial(request.resource.data);
      allow update: if canUpdateItem() && isValidSpecial(request.resource.data);
      allow delete: if canDeleteItem();
    }

    match /events/{eventId} {
      function isValidEvent(data) {
        return hasItemFields(data, [
            'title', 'type', 'start', 'end', 'cover', 'description', 'photoUrl', 'lat', 'lng', 'locationLabel', 'seriesId', 'status'
          ])
          && isText(data.title, 80) && isEventType(data.type) && isOptionalText(data.description, 1000)
          && isValidInterval(data) && isCover(data.cover)
          && data.status in ['scheduled', 'cancelled']
          && (data.photoUrl == null || isPhotoPath(data.photoUrl))
          && (data.lat == null
            ? data.lng == null && data.locationLabel == null
            : isPosition(data) && isText(data.locationLabel, 80));
      }

      allow read: if canReadItem();
      allow create: if canCreateItem(eventId, 'events', 1000) && isValidEvent(request.resource.data);
      allow update: if canUpdateItem() && isValidEvent(request.resource.data);
      allow delete: if canDeleteItem();
    }

    match /popups/{popupId} {
      // Rules have no timezones, so the 30-day limit has the margin of a day and a DST change.
      function isValidPopup(data) {
        return hasItemFields(data, ['label', 'lat', 'lng', 'date', 'start', 'end', 'seriesId'])
          && isText(data.label, 80) && isPosition(data) && isDate(data.date) && isValidInterval(data)
          && data.start < request.time + duration.value(31, 'd') + duration.value(1, 'h');
      }

      allow read: if canReadItem();
      allow create: if canCreateItem(popupId, 'popups', 1000) && isValidPopup(request.resource.data);
      allow update: if canUpdateItem() && isValidPopup(request.resource.data);
      allow delete: if canDeleteItem();
    }

    // A member's documents

    match /users/{userId} {
      function isValidLocation(location) {
        return hasExactly(location, ['lat', 'lng', 'geohash', 'updatedAt']) && isPosition(location)
          && location.geohash.matches('[0-9a-z]{10}') && location.updatedAt == request.time;
      }

      function isValidUpdate(data) {
        return getChangedFields().hasOnly(['displayName', 'homeCity', 'notifyLive', 'notifyNearby', 'lastLocation'])
          && (data.displayName == null || isText(data.displayName, 40))
          && (isUnchanged('homeCity') || (isId(data.homeCity) && exists(/databases/$(database)/documents/cities/$(data.homeCity))))
          && data.notifyLive is bool && data.notifyNearby is bool
          && (data.lastLocation == null
            || (data.notifyNearby && (isUnchanged('lastLocation') || isValidLocation(data.lastLocation))));
      }

      allow get: if isUser(userId);
      allow update: if isUser(userId) && isValidUpdate(request.resource.data);
    }

    // A missing document is checked by its ID, so that nobody can probe for another member's.
    function ownsMemberDocument(documentId) {
      return request.auth != null
        && (resource == null ? documentId.split('_')[0] == request.auth.uid : isUser(resource.data.userId));
    }

    function canWriteMemberDocument(documentId, targetField, otherFields) {
      let data = request.resource.data;
      return isUser(data.userId) && documentId == data.userId + '_' + data[targetField] && isId(data[targetField])
        && (resource == null ? hasAccount() : isUser(resource.data.userId))
        && hasExactly(data, otherFields.concat(['userId', targetField, 'createdAt']))
        && isServerTimeOrUnchanged('createdAt');
    }

    match /follows/{followId} {
      allow get, delete: if ownsMemberDocument(followId);
      allow list: if isUser(resource.data.userId);
      allow create, update: if canWriteMemberDocument(followId, 'businessId', ['isMuted'])
        && request.resource.data.isMuted is bool
        && exists(/databases/$(database)/documents/businesses/$(request.resource.data.businessId));
    }

    match /blocks/{blockId} {
      allow get, delete: if ownsMemberDocument(blockId);
      allow list: if isUser(resource.data.userId);
      allow create, update: if canWriteMemberDocument(blockId, 'businessId', ['businessName'])
        && isText(request.resource.data.businessName, 200);
    }

    // The member writes the first copy of the event, so that Schedule shows it at once. A trigger
    // then replaces it with the server's.
    match /savedEvents/{savedEventId} {
      function isValidCopy(data) {
        return data.businessId == get(/databases/$(database)/documents/events/$(data.eventId)).data.businessId
          && isText(data.businessName, 200) && isCategory(data.category) && isText(data.timezone, 60)
          && isText(data.title, 80) && isEventType(data.type) && isCover(data.cover)
          && data.start is timestamp && data.end is timestamp
          && (data.photoUrl == null || isPhotoPath(data.photoUrl))
          && data.status in ['scheduled', 'cancelled', 'closed', 'unavailable'] && data.removedAt == null;
      }

      allow get, delete: if ownsMemberDocument(savedEventId);
      allow list: if isUser(resource.data.userId);
      allow create, update: if canWriteMemberDocument(savedEventId, 'eventId', [
          'businessId', 'businessName', 'category', 'timezone', 'title', 'type', 'start', 'end', 'cover', 'photoUrl', 'status', 'removedAt'
        ]) && isValidCopy(request.resource.data);
    }

    // Written only through callables

    // Metadata only. The bytes are in photoRenditions, which serveHttp serves.
    match /photos/{photoId} {
      allow read: if isOwner(getBusiness(resource.data.businessId)) || isModerator();
    }

    match /claims/{claimId} {
      allow read: if isUser(resource.data.userId) || isModerator();
    }

    match /proofs/{proofId} {
      allow get: if isUser(resource.data.userId) || isModerator();
    }

    match /reports/{reportId} {
      allow read: if isUser(resource.data.userId) || isModerator();
    }

    match /moderationLog/{entryId} {
      allow read: if isModerator();
    }
  }
}
