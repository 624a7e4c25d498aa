rules_version = '2';

// docs/access.md summarizes these rules. Sizes and enumerations repeat functions/domain/; test/rules/ compares them.
service cloud.firestore {
  match /databases/{database}/documents {

    // Caller

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function getOrgId() {
      return request.auth.token.orgId;
    }

    function getCaller() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function getOwnerId() {
      return get(/databases/$(database)/documents/organizations/$(getOrgId())).data.ownerId;
    }

    // An ID token keeps its claims for up to an hour after the employee is removed or the account is deleted.
    function hasRole(roles) {
      return request.auth != null && request.auth.token.get('role', null) in roles && getCaller().orgId == getOrgId();
    }

    function isMember() {
      return hasRole(['dentist', 'technician', 'employee']);
    }

    function isDentistOf(practiceId) {
      return hasRole(['dentist']) && practiceId == getOrgId();
    }

    function isLabOwnerOf(labId) {
      return hasRole(['technician']) && labId == getOrgId();
    }

    function isLinked(practiceId, labId) {
      return exists(/databases/$(database)/documents/labLinks/$(practiceId + '_' + labId));
    }

    // The owner's subscription covers every member of the organization.
    function hasActiveSubscription() {
      let subscription = get(/databases/$(database)/documents/subscriptions/$(getOwnerId())).data;
      return subscription.active && (subscription.expiresAt == null || subscription.expiresAt > request.time);
    }

    function canReadCase(labCase) {
      return isDentistOf(labCase.practiceId)
        || (hasRole(['technician', 'employee'])
          && labCase.labId == getOrgId()
          && labCase.status != 'draft'
          && (request.auth.token.role == 'technician' || labCase.assigneeId == request.auth.uid));
    }

    // The outbox generates ids on the device, so a dentist can read a document before its write and replay a delete.
    function isMissingForDentist() {
      return resource == null && hasRole(['dentist']);
    }

    // Fields

    function hasExactly(fields, fieldNames) {
      return fields.keys().toSet() == fieldNames.toSet();
    }

    function changesOnly(fieldNames) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fieldNames);
    }

    // The forms count code points and size() counts UTF-16 code units, so each surrogate pair is replaced by one unit.
    function isText(value, maxLength) {
      return value is string && value.replace('[\\x{10000}-\\x{10FFFF}]', '_').size() <= maxLength;
    }

    function isRequiredText(value, maxLength) {
      return isText(value, maxLength) && value.trim() != '';
    }

    function isInteger(value, minimum, maximum) {
      return value is int && value >= minimum && value <= maximum;
    }

    function isList(value, maxSize) {
      return value is list && value.size() <= maxSize;
    }

    function isSubset(value, allowedValues) {
      return isList(value, allowedValues.size()) && value.hasOnly(allowedValues);
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9][\\w-]{0,127}');
    }

    function isDate(value) {
      return value.matches('\\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])');
    }

    function isSearchPrefixList(value) {
      return isList(value, 1000) && value.join('').size() <= 20000;
    }

    // The file name has no slash and no leading dot. caseId has passed isId, so it holds no pattern syntax.
    function getPhotoPathPattern(caseId) {
      return 'cases/' + caseId + '/\\w[\\w.-]{0,199}';
    }

    function hasCases(fields) {
      return fields.get('hasCases', false);
    }

    // Accounts

    match /users/{userId} {
      function isValidUser(user) {
        return isRequiredText(user.displayName, 120)
          && user.toothNotation in [null, 'fdi', 'universal', 'palmer']
          && user.language in [null, 'en', 'fr', 'es'];
      }

      allow get: if isUser(userId);
      allow read: if isLabOwnerOf(resource.data.orgId) && resource.data.role == 'employee';
      allow update: if isUser(userId)
        && changesOnly(['displayName', 'toothNotation', 'language'])
        && isValidUser(request.resource.data);

      match /notifications/{notificationId} {
        allow read: if isUser(userId) && isMember();
        allow update: if isUser(userId)
          && isMember()
          && changesOnly(['readAt'])
          && request.resource.data.readAt is timestamp;
      }

      match /templates/{templateId} {
        function isValidDetails(details) {
          return details.keys().hasOnly([
              'margin', 'occlusalContact', 'proximalContact', 'shortClearance', 'ponticDesign', 'retention', 'tryIn',
              'implantSystem', 'implantPlatform'
            ])
            && details.get('margin', null) in [null, 'chamfer', 'shoulder', 'featherEdge', 'metalCollar']
            && details.get('occlusalContact', null) in [null, 'full', 'light', 'out']
            && details.get('proximalContact', null) in [null, 'light', 'normal', 'tight']
            && details.get('shortClearance', null) in [null, 'contactDentist', 'adjustOpposing', 'reductionCoping']
            && details.get('ponticDesign', null) in [null, 'modifiedRidgeLap', 'ovate', 'hygienic', 'ridgeLap']
            && details.get('retention', null) in [null, 'screw', 'cement']
            && details.get('tryIn', null) in [null, 'required', 'notRequired']
            && isText(details.get('implantSystem', ''), 120)
            && isText(details.get('implantPlatform', ''), 120);
        }

        function isValidTemplate(template) {
          return hasExactly(template, ['name', 'labId', 'serviceItemId', 'materialDetail', 'details', 'createdAt'])
            && isRequiredText(template.name, 120)
            && isId(template.labId)
            && isId(template.serviceItemId)
            && isText(template.materialDetail, 500)
            && isValidDetails(template.details)
            && template.createdAt is timestamp;
        }

        function canWriteTemplate() {
          return isUser(userId) && isMember() && hasActiveSubscription();
        }

        allow read: if isUser(userId) && isMember();
        allow create, update: if canWriteTemplate() && isValidTemplate(request.resource.data);
        allow delete: if canWriteTemplate();
      }
    }

    match /organizations/{orgId} {
      function isValidOrganization(organization) {
        return isRequiredText(organization.name, 120)
          && isText(organization.address, 300)
          && isText(organization.phone, 120)
          && isText(organization.licenseNumber, 120)
          && organization.timeZone.matches('[A-Za-z][\\w+-]{0,31}(/[\\w+-]{1,32}){0,2}');
      }

      allow get: if isMember() && (orgId == getOrgId() || isLinked(getOrgId(), orgId) || isLinked(orgId, getOrgId()));
      allow update: if isMember()
        && isUser(resource.data.ownerId)
        && changesOnly(['name', 'address', 'phone', 'licenseNumber', 'timeZone'])
        && isValidOrganization(request.resource.data);

      match /monthlyStats/{month} {
        allow read: if isLabOwnerOf(orgId);
      }
    }

    match /subscriptions/{userId} {
      allow get: if isUser(userId) || (hasRole(['employee']) && userId == getOwnerId());
    }

    match /labLinks/{linkId} {
      allow read: if isDentistOf(resource.data.practiceId) || isLabOwnerOf(resource.data.labId);
    }

    match /inviteCodes/{code} {
      allow read: if isLabOwnerOf(resource.data.labId);
    }

    // Patients and catalogue

    match /patients/{patientId} {
      // The last birth year is next year in UTC, which has already begun in time zones east of it on 31 December.
      function isValidPatient(patient) {
        return patient.keys().hasOnly([
            'practiceId', 'fullName', 'birthYear', 'reference', 'searchPrefixes', 'hasCases', 'createdAt',
            'lastActivityAt', 'deletedAt'
          ])
          && isRequiredText(patient.fullName, 120)
          && (patient.birthYear == null || isInteger(patient.birthYear, 1900, request.time.year() + 1))
          && (patient.reference == null || isText(patient.reference, 120))
          && isSearchPrefixList(patient.searchPrefixes)
          && patient.createdAt is timestamp
          && patient.lastActivityAt is timestamp
          && (patient.deletedAt == null || patient.deletedAt is timestamp);
      }

      function canWritePatient(patient) {
        return isDentistOf(patient.practiceId) && hasActiveSubscription();
      }

      allow get, delete: if isMissingForDentist();
      allow read: if isDentistOf(resource.data.practiceId);
      allow create: if canWritePatient(request.resource.data)
        && hasCases(request.resource.data) == false
        && isValidPatient(request.resource.data);
      allow update: if canWritePatient(resource.data)
        && request.resource.data.practiceId == resource.data.practiceId
        && hasCases(request.resource.data) == hasCases(resource.data)
        && isValidPatient(request.resource.data);
      allow delete: if canWritePatient(resource.data) && !hasCases(resource.data);
    }

    match /serviceItems/{serviceItemId} {
      function isValidServiceItem(item) {
        return item.keys().hasOnly([
            'labId', 'name', 'restorationType', 'material', 'unitPrice', 'pricingUnit', 'turnaroundDays', 'active',
            'hasCases'
          ])
          && isRequiredText(item.name, 120)
          && item.restorationType in ['crown', 'bridge', 'veneer', 'inlay_onlay', 'implant_crown', 'denture', 'other']
          && isText(item.material, 120)
          && isInteger(item.unitPrice, 0, 9999999999)
          && item.pricingUnit in ['tooth', 'arch', 'item']
          && (item.turnaroundDays == null || isInteger(item.turnaroundDays, 1, 120))
          && item.active is bool;
      }

      function canWriteServiceItem(item) {
        return isLabOwnerOf(item.labId) && hasActiveSubscription();
      }

      allow read: if isLabOwnerOf(resource.data.labId)
        || (hasRole(['dentist']) && isLinked(getOrgId(), resource.data.labId));
      allow create: if canWriteServiceItem(request.resource.data)
        && hasCases(request.resource.data) == false
        && isValidServiceItem(request.resource.data);
      allow update: if canWriteServiceItem(resource.data)
        && request.resource.data.labId == resource.data.labId
        && hasCases(request.resource.data) == hasCases(resource.data)
        && isValidServiceItem(request.resource.data);
      allow delete: if canWriteServiceItem(resource.data) && !hasCases(resource.data);
    }

    // Cases

    match /cases/{caseId} {
      function getCase() {
        return get(/databases/$(database)/documents/cases/$(caseId)).data;
      }

      function isPhotoPathAt(photos, index, pattern) {
        return photos.size() <= index || photos[index].storagePath.matches(pattern);
      }

      // Rules have no loops, so each of the 20 indexes is written out.
      function hasValidPhotoPaths(photos, pattern) {
        return isPhotoPathAt(photos, 0, pattern) && isPhotoPathAt(photos, 1, pattern)
          && isPhotoPathAt(photos, 2, pattern) && isPhotoPathAt(photos, 3, pattern)
          && isPhotoPathAt(photos, 4, pattern) && isPhotoPathAt(photos, 5, pattern)
          && isPhotoPathAt(photos, 6, pattern) && isPhotoPathAt(photos, 7, pattern)
          && isPhotoPathAt(photos, 8, pattern) && isPhotoPathAt(photos, 9, pattern)
          && isPhotoPathAt(photos, 10, pattern) && isPhotoPathAt(photos, 11, pattern)
          && isPhotoPathAt(photos, 12, pattern) && isPhotoPathAt(photos, 13, pattern)
          && isPhotoPathAt(photos, 14, pattern) && isPhotoPathAt(photos, 15, pattern)
          && isPhotoPathAt(photos, 16, pattern) && isPhotoPathAt(photos, 17, pattern)
          && isPhotoPathAt(photos, 18, pattern) && isPhotoPathAt(photos, 19, pattern);
      }

      function isValidRemakeOf(remakeOf) {
        return hasExactly(remakeOf, ['caseId', 'caseNumber', 'reason'])
          && isId(remakeOf.caseId)
          && remakeOf.caseNumber is int
          && remakeOf.reason in [null, 'fit', 'margin', 'contacts', 'occlusion', 'shade', 'fracture', 'other'];
      }

      // Checking the fields of 32 lines exceeds the limit of 1,000 expressions per request. Only the practice reads a
      // draft, and sendCase validates the lines in its own input.
      function isValidDraft(draft) {
        return hasExactly(draft, [
            'practiceId', 'dentistId', 'status', 'labId', 'labName', 'patientId', 'patientName', 'teeth', 'notes',
            'dueDate', 'enclosures', 'scanReference', 'disinfected', 'remakeOf', 'searchPrefixes', 'createdAt',
            'updatedAt', 'draftLines', 'draftPhotos'
          ])
          && isId(caseId)
          && (draft.labId == null || isId(draft.labId))
          && isText(draft.labName, 120)
          && (draft.patientId == null || isId(draft.patientId))
          && isText(draft.patientName, 120)
          && isSubset(draft.teeth, [
            18, 17, 16, 15, 14, 13, 12, 11, 21, 22, 23, 24, 25, 26, 27, 28, 55, 54, 53, 52, 51, 61, 62, 63, 64, 65,
            48, 47, 46, 45, 44, 43, 42, 41, 31, 32, 33, 34, 35, 36, 37, 38, 85, 84, 83, 82, 81, 71, 72, 73, 74, 75
          ])
          && isText(draft.notes, 2000)
          && (draft.dueDate == null || isDate(draft.dueDate))
          && isSubset(draft.enclosures, ['impression', 'opposingModel', 'bite', 'implantParts', 'oldRestoration'])
          && isText(draft.scanReference, 120)
          && draft.disinfected is bool
          && (draft.remakeOf == null || isValidRemakeOf(draft.remakeOf))
          && isSearchPrefixList(draft.searchPrefixes)
          && draft.createdAt is timestamp
          && draft.updatedAt is timestamp
          && isList(draft.draftLines, 32)
          && isList(draft.draftPhotos, 20)
          && hasValidPhotoPaths(draft.draftPhotos, getPhotoPathPattern(caseId));
      }

      function isOwnDraft(labCase) {
        return isDentistOf(labCase.practiceId) && isUser(labCase.dentistId) && labCase.status == 'draft';
      }

      allow get, delete: if isMissingForDentist();
      allow read: if canReadCase(resource.data);
      allow create, update: if (resource == null || isOwnDraft(resource.data))
        && isOwnDraft(request.resource.data)
        && hasActiveSubscription()
        && isValidDraft(request.resource.data);
      allow delete: if isOwnDraft(resource.data) && hasActiveSubscription();

      match /lines/{lineId} {
        allow read: if canReadCase(getCase());
      }

      match /statusEvents/{eventId} {
        allow read: if canReadCase(getCase());
      }

      match /amendments/{amendmentId} {
        allow read: if canReadCase(getCase());
      }

      match /photos/{photoId} {
        allow read: if canReadCase(getCase());
        allow update: if isDentistOf(getCase().practiceId)
          && isUser(getCase().dentistId)
          && hasActiveSubscription()
          && changesOnly(['uploadState'])
          && request.resource.data.uploadState in ['pending', 'uploaded', 'failed'];
      }

      match /messages/{messageId} {
        function isChatWritable(labCase) {
          return labCase.status in ['sent', 'accepted', 'delayed']
            || (labCase.status in ['completed', 'cancelled']
              && request.time < labCase.closedAt + duration.value(30, 'd'));
        }

        function isFromCaller(message) {
          return isUser(message.senderId)
            && message.senderName == getCaller().displayName
            && message.senderSide == (request.auth.token.role == 'dentist' ? 'practice' : 'lab');
        }

        function hasValidPhoto(message) {
          return message.photoPath is string
            && message.photoPath.matches(getPhotoPathPattern(caseId))
            && isInteger(message.photoWidth, 1, 2048)
            && isInteger(message.photoHeight, 1, 2048);
        }

        function hasOnlyText(message) {
          return message.text != null && [message.photoPath, message.photoWidth, message.photoHeight].hasOnly([null]);
        }

        function isValidMessage(message) {
          return hasExactly(message, [
              'caseId', 'senderId', 'senderName', 'senderSide', 'text', 'photoPath', 'photoWidth', 'photoHeight',
              'sentAt', 'readAt'
            ])
            && message.caseId == caseId
            && (message.text == null || isRequiredText(message.text, 4000))
            && (hasOnlyText(message) || hasValidPhoto(message))
            && message.sentAt == request.time
            && message.readAt == null;
        }

        allow read: if canReadCase(getCase());
        allow create: if canReadCase(getCase())
          && hasActiveSubscription()
          && isChatWritable(getCase())
          && isFromCaller(request.resource.data)
          && isValidMessage(request.resource.data);
      }
    }

    // Amounts and reports

    match /casePrices/{caseId} {
      allow read: if isDentistOf(resource.data.practiceId) || isLabOwnerOf(resource.data.labId);
    }

    match /reportConfigs/{labId} {
      function isValidReportConfig(config) {
        return hasExactly(config, ['labId', 'sections', 'employeeVisible'])
          && config.labId == labId
          && isSubset(config.sections, ['statusCounts', 'onTimeRate', 'turnaround', 'remakeRate'])
          && config.employeeVisible is bool;
      }

      allow get: if hasRole(['technician', 'employee']) && labId == getOrgId();
      allow create, update: if isLabOwnerOf(labId)
        && hasActiveSubscription()
        && isValidReportConfig(request.resource.data);
    }
  }
}
