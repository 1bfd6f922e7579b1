rules_version = '2';

// Whatever is not allowed here is denied. Cloud Functions bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {

    // Field types. The limits are those of src/domain/validation/fields.ts.

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }
    function isTitle(value) {
      return isText(value, 200) && value.size() > 0;
    }
    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9_-]{1,200}');
    }
    function isDay(value) {
      return value is string && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }
    function isAmount(value) {
      return value is int && math.abs(value) <= 1000000000000000;
    }
    function isPercent(value) {
      return value is int && value >= 1 && value <= 100;
    }
    function isEpochMs(value) {
      return value is int && value >= 0;
    }
    function isCurrency(value) {
      return value is string && value.matches('[A-Z]{3}');
    }
    function isCountry(value) {
      return value is string && value.matches('[A-Z]{2}');
    }
    function isLanguage(value) {
      return value in ['en', 'pt', 'es', 'fr', 'de', 'it', 'ja', 'zh'];
    }
    function isCardLast4(value) {
      return value is string && value.matches('[0-9]{4}');
    }
    function isTimeZone(value) {
      return isText(value, 64) && value.matches('[A-Za-z][A-Za-z0-9_+/-]*');
    }
    function isCategory(value) {
      return value in ['food', 'groceries', 'transport', 'housing', 'utilities', 'shopping', 'health',
        'entertainment', 'subscriptions', 'travel', 'education', 'insurance', 'taxes', 'fees', 'cash',
        'gifts', 'income', 'transfer', 'other'];
    }
    function isReminderOffsets(value) {
      return value is list && value.size() <= 10;
    }

    // The write being checked.

    function getNewData() {
      return request.resource.data;
    }
    function hasFields(required, optional) {
      return getNewData().keys().hasAll(required)
        && getNewData().keys().hasOnly(required.concat(optional).concat(['updatedAt']));
    }
    function changesOnly(fields) {
      return getNewData().diff(resource.data).affectedKeys().hasOnly(fields.concat(['updatedAt']));
    }
    // A deletion replaces the document with a tombstone, so that other devices can pull it.
    function isTombstone() {
      return hasFields(['isDeleted'], []) && getNewData().isDeleted == true;
    }
    // True when there is no live document to update.
    function isNewDocument() {
      return resource == null || 'isDeleted' in resource.data;
    }

    // Only the function fxRefresh writes exchange rates.
    match /fxRates/{code} {
      allow read: if request.auth != null;
    }

    match /users/{userId} {
      function isOwner() {
        return request.auth != null && request.auth.uid == userId;
      }
      function getUser() {
        return get(/databases/$(database)/documents/users/$(userId)).data;
      }
      // An ID token outlives its deleted user, so every write needs the user document too.
      function canWrite() {
        return isOwner()
          && getUser().get('isDeleting', false) == false
          && getNewData().updatedAt == request.time;
      }
      function hasBusinessPlan() {
        return getUser().plan == 'business';
      }
      // Setting isBusiness to true needs the Business plan; keeping or clearing it does not.
      function isBusinessFlagAllowed() {
        let isBusiness = getNewData().get('isBusiness', false);
        return isBusiness == false || (isBusiness == true
          && ((resource != null && resource.data.get('isBusiness', false) == true) || hasBusinessPlan()));
      }

      function isValidPreferences(user) {
        return isLanguage(user.language)
          && isCountry(user.homeCountry)
          && isCurrency(user.displayCurrency)
          && isTimeZone(user.timeZone)
          && user.get('isTimeZoneFixed', false) is bool
          && user.get('firstDayOfWeek', 0) in [0, 1, 2, 3, 4, 5, 6]
          && isReminderOffsets(user.get('billReminderOffsets', []))
          && user.get('areAmountsHidden', false) is bool;
      }

      allow get: if isOwner();
      allow update: if canWrite()
        && changesOnly(['language', 'homeCountry', 'displayCurrency', 'timeZone', 'isTimeZoneFixed',
          'firstDayOfWeek', 'billReminderOffsets', 'areAmountsHidden'])
        && isValidPreferences(getNewData());

      // Every batch raises its device's sequence, so a replayed batch is refused as a whole.
      match /devices/{deviceId} {
        allow get: if isOwner();
        allow create, update: if canWrite()
          && hasFields(['sequence', 'operationId'], [])
          && isId(getNewData().operationId)
          && getNewData().sequence is int
          && (resource == null || getNewData().sequence > resource.data.sequence);
      }

      // Only functions create, restore and delete accounts, because rules cannot count them.
      match /accounts/{accountId} {
        function isValidBalance(balance) {
          return balance.keys().hasOnly(['amountMinor', 'date', 'recordedAtMs'])
            && isAmount(balance.amountMinor)
            && isDay(balance.date)
            && isEpochMs(balance.recordedAtMs);
        }
        function isValidAccount(account) {
          return isTitle(account.name)
            && isText(account.institution, 200)
            && isCountry(account.country)
            && account.type in ['checking', 'savings', 'card', 'cash', 'investment', 'loan']
            && account.isBusiness is bool
            && (account.isArchived == true || account.isArchived == resource.data.isArchived)
            && (!('balance' in account) || isValidBalance(account.balance))
            && isCardLast4(account.get('cardLast4', '0000'));
        }

        allow read: if isOwner();
        allow update: if canWrite()
          && !isNewDocument()
          && changesOnly(['name', 'institution', 'country', 'type', 'isBusiness', 'isArchived', 'cardLast4']
            .concat(resource.data.source == 'live' ? [] : ['balance']))
          && isValidAccount(getNewData())
          && isBusinessFlagAllowed();
      }

      match /transactions/{transactionId} {
        function isValidOriginal(original) {
          return original.keys().hasOnly(['amountMinor', 'currency'])
            && isAmount(original.amountMinor)
            && isCurrency(original.currency);
        }
        function hasValidAnnotations(transaction) {
          return isCategory(transaction.category)
            && isText(transaction.get('note', ''), 2000)
            && isId(transaction.get('transferPeerId', 'none'))
            && isBusinessFlagAllowed();
        }
        function isValidEntry(transaction) {
          return hasFields(
              ['accountId', 'date', 'amountMinor', 'currency', 'description', 'category', 'source', 'createdAtMs'],
              ['cardLast4', 'note', 'isBusiness', 'transferPeerId', 'original', 'importId'])
            && transaction.source in ['manual', 'voice']
            && isId(transaction.accountId)
            && isDay(transaction.date)
            && isAmount(transaction.amountMinor)
            && isText(transaction.description, 200)
            && isEpochMs(transaction.createdAtMs)
            && isCardLast4(transaction.get('cardLast4', '0000'))
            && (!('original' in transaction) || isValidOriginal(transaction.original))
            && transaction.currency
              == get(/databases/$(database)/documents/users/$(userId)/accounts/$(transaction.accountId)).data.currency
            && hasValidAnnotations(transaction);
        }
        function isValidWrite(transaction) {
          return isNewDocument()
            ? !('importId' in transaction) && isValidEntry(transaction)
            : changesOnly(['category', 'note', 'isBusiness', 'transferPeerId'])
              ? hasValidAnnotations(transaction)
              : resource.data.source in ['manual', 'voice']
                && transaction.get('importId', '') == resource.data.get('importId', '')
                && isValidEntry(transaction);
        }

        allow read: if isOwner();
        allow create: if canWrite() && isValidWrite(getNewData());
        allow update: if canWrite() && (isTombstone() || isValidWrite(getNewData()));
      }

      match /categoryRules/{ruleId} {
        function isValidRule(rule) {
          return hasFields(['merchantKey', 'category', 'createdAtMs'], [])
            && isText(rule.merchantKey, 100)
            && rule.merchantKey.size() > 0
            && isCategory(rule.category)
            && isEpochMs(rule.createdAtMs);
        }

        allow read: if isOwner();
        allow create, update: if canWrite() && (isTombstone() || isValidRule(getNewData()));
      }

      // Rules cannot iterate, so the entries of the per-occurrence fields are validated on the device.
      match /calendarItems/{itemId} {
        function isDayOrTime(value, allDay) {
          return allDay ? isDay(value)
            : value is string && isDay(value[0:10]) && value.matches('.{10}T([01][0-9]|2[0-3]):[0-5][0-9]');
        }
        function hasValidSchedule(item) {
          return item.allDay is bool
            && (item.allDay || item.kind in ['appointment', 'reminder'])
            && isDayOrTime(item.start, item.allDay)
            && (!('end' in item) || (isDayOrTime(item.end, item.allDay) && item.end >= item.start))
            && (item.allDay ? !('timeZone' in item) : isTimeZone(item.timeZone))
            && (!('rrule' in item) || item.rrule.matches('FREQ=(DAILY|WEEKLY|MONTHLY|YEARLY)(;[A-Z0-9=,;-]{1,180})?'))
            && isReminderOffsets(item.reminderOffsets);
        }
        function hasValidAmount(item) {
          return !('amountMinor' in item)
            ? isCurrency(item.get('currency', 'USD'))
            : isAmount(item.amountMinor) && item.amountMinor > 0 && isCurrency(item.currency);
        }
        function isSchedule(value) {
          return value.keys().hasOnly(['start', 'rrule']) && isText(value.start, 16) && isText(value.get('rrule', ''), 200);
        }
        function isOccurrenceMap(value) {
          return value is map && value.size() <= 5000;
        }
        function isValidItem(item) {
          return hasFields(
              ['kind', 'title', 'start', 'allDay', 'reminderOffsets', 'paidOccurrences', 'createdAtMs', 'createdDate'],
              ['end', 'timeZone', 'rrule', 'amountMinor', 'currency', 'accountId', 'category', 'note', 'isBusiness',
                'merchantKey', 'payments', 'paymentRevisions', 'exceptions', 'seriesId', 'splitDate',
                'previousSchedule'])
            && item.kind in ['bill', 'subscription', 'payday', 'appointment', 'reminder']
            && isTitle(item.title)
            && hasValidSchedule(item)
            && hasValidAmount(item)
            && isId(item.get('accountId', 'none'))
            && isCategory(item.get('category', 'other'))
            && isText(item.get('note', ''), 2000)
            && isText(item.get('merchantKey', ''), 200)
            && isEpochMs(item.createdAtMs)
            && isDay(item.createdDate)
            && item.paidOccurrences is list && item.paidOccurrences.size() <= 5000
            && isOccurrenceMap(item.get('payments', {}))
            && isOccurrenceMap(item.get('paymentRevisions', {}))
            && isOccurrenceMap(item.get('exceptions', {}))
            && isId(item.get('seriesId', 'none'))
            && isDay(item.get('splitDate', item.createdDate))
            && (!('previousSchedule' in item) || isSchedule(item.previousSchedule))
            && isBusinessFlagAllowed();
        }

        allow read: if isOwner();
        allow create: if canWrite() && isValidItem(getNewData());
        allow update: if canWrite() && (isTombstone() || isValidItem(getNewData()));
      }

      // Tokens are in bankCredentials and bankAuthorizations, to which no rule gives access.
      match /bankConnections/{connectionId} {
        allow read: if isOwner();
      }

      match /budgets/{budgetId} {
        function isValidBudget(budget) {
          return hasFields(['category', 'monthlyLimitMinor', 'currency', 'alertAtPercent', 'createdAtMs'], [])
            && budget.category == budgetId
            && isCategory(budget.category) && !(budget.category in ['income', 'transfer'])
            && isAmount(budget.monthlyLimitMinor) && budget.monthlyLimitMinor > 0
            && isCurrency(budget.currency)
            && isPercent(budget.alertAtPercent)
            && isEpochMs(budget.createdAtMs);
        }

        allow read: if isOwner();
        allow create, update: if canWrite() && (isTombstone() || isValidBudget(getNewData()));
      }

      match /goals/{goalId} {
        function isValidBaseline(baseline) {
          return baseline.keys().hasOnly(['date', 'savedMinor'])
            && isDay(baseline.date)
            && isAmount(baseline.savedMinor) && baseline.savedMinor >= 0;
        }
        function isValidGoal(goal) {
          return hasFields(['name', 'targetMinor', 'currency', 'manualProgressMinor', 'baseline', 'createdAtMs'],
              ['deadline', 'accountId'])
            && isTitle(goal.name)
            && isAmount(goal.targetMinor) && goal.targetMinor > 0
            && isCurrency(goal.currency)
            && isAmount(goal.manualProgressMinor) && goal.manualProgressMinor >= 0
            && isValidBaseline(goal.baseline)
            && (!('deadline' in goal) || isDay(goal.deadline))
            && isId(goal.get('accountId', 'none'))
            && isEpochMs(goal.createdAtMs);
        }

        allow read: if isOwner();
        allow create, update: if canWrite() && (isTombstone() || isValidGoal(getNewData()));
      }

      // An alert is never replaced or deleted, because its id is what keeps it from firing twice.
      match /alerts/{alertId} {
        function isValidBudgetAlert(alert) {
          return hasFields(['kind', 'category', 'month', 'thresholdPercent', 'spentMinor', 'limitMinor', 'currency',
              'createdAtMs'], [])
            && alert.kind == 'budget'
            && isCategory(alert.category)
            && isDay(alert.month + '-01')
            && isPercent(alert.thresholdPercent)
            && alertId == alert.category + '_' + alert.month + '_' + string(alert.thresholdPercent)
            && isAmount(alert.spentMinor)
            && isAmount(alert.limitMinor) && alert.limitMinor > 0
            && isCurrency(alert.currency)
            && isEpochMs(alert.createdAtMs);
        }
        function isMarkerKept(field) {
          return getNewData().get(field, false) in [true, resource.data.get(field, false)];
        }

        allow read: if isOwner();
        allow create: if canWrite() && isValidBudgetAlert(getNewData());
        allow update: if canWrite()
          && changesOnly(['isRead', 'isRaised'])
          && isMarkerKept('isRead')
          && isMarkerKept('isRaised');
      }

      match /businessProfiles/{profileId} {
        function isValidProfile(profile) {
          return hasFields(['name', 'address', 'taxId', 'paymentDetails', 'termDays', 'firstNumber'], [])
            && isTitle(profile.name)
            && isText(profile.address, 500)
            && isText(profile.taxId, 200)
            && isText(profile.paymentDetails, 2000)
            && profile.termDays is int && profile.termDays >= 0 && profile.termDays <= 365
            && profile.firstNumber is int && profile.firstNumber >= 1 && profile.firstNumber <= 999999999;
        }

        allow read: if isOwner();
        allow create, update: if canWrite() && hasBusinessPlan()
          && profileId == 'profile'
          && isValidProfile(getNewData());
      }

      // Only functions issue, pay and void an invoice. Issuing validates the lines.
      match /invoices/{invoiceId} {
        function isValidDraft(invoice) {
          return hasFields(['status', 'clientName', 'clientDetails', 'lines', 'taxPercent', 'currency', 'issueDate',
              'dueDate', 'note', 'language', 'createdAtMs'], [])
            && invoice.status == 'draft'
            && isTitle(invoice.clientName)
            && isText(invoice.clientDetails, 500)
            && invoice.lines is list && invoice.lines.size() <= 200
            && invoice.taxPercent is number && invoice.taxPercent >= 0 && invoice.taxPercent <= 100
            && isCurrency(invoice.currency)
            && isDay(invoice.issueDate) && isDay(invoice.dueDate) && invoice.dueDate >= invoice.issueDate
            && isText(invoice.note, 2000)
            && isLanguage(invoice.language)
            && isEpochMs(invoice.createdAtMs);
        }

        allow read: if isOwner();
        allow create, update: if canWrite() && hasBusinessPlan()
          && (isNewDocument() || resource.data.status == 'draft')
          && (isTombstone() || isValidDraft(getNewData()));
      }

      match /statements/{statementId} {
        allow read: if isOwner();
      }

      match /dismissals/{dismissalId} {
        allow read: if isOwner();
        allow create, update: if canWrite()
          && (isTombstone() || (hasFields(['createdAtMs'], []) && isEpochMs(getNewData().createdAtMs)));
      }

      match /chatMessages/{messageId} {
        allow read: if isOwner();
      }

      match /usageCounters/{month} {
        allow read: if isOwner();
      }
    }
  }
}
