rules_version = '2';

// The limits mirror src/domain/validation/limits.ts. Whatever no rule allows is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    // size() counts UTF-16 code units, whereas a pattern counts code points, as the forms do.
    function isText(value, maxLength) {
      return value.matches('(?s).{1,' + string(maxLength) + '}');
    }

    function isId(value) {
      return isText(value, 128);
    }

    function isCount(value, maximum) {
      return value is int && value >= 1 && value <= maximum;
    }

    function isQuantity(value) {
      return value == null || (value > 0 && value <= 10000);
    }

    function isLocalDate(value) {
      return value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isList(value, minSize, maxSize) {
      return value is list && value.size() >= minSize && value.size() <= maxSize;
    }

    function isApplianceList(value) {
      return value is list && value.hasOnly([
        'stovetop', 'oven', 'microwave', 'air fryer', 'slow cooker', 'pressure cooker', 'blender', 'grill',
        'toaster'
      ]);
    }

    // Unicode normalization can empty a name, or expand one code point to 18.
    function hasName(data) {
      return isText(data.name, 60) && data.normalizedName is string && data.normalizedName.size() <= 1080;
    }

    function hasAmount(data) {
      return isQuantity(data.quantity) && (data.unit == null || isText(data.unit, 20));
    }

    match /users/{userId} {
      function isOwner() {
        return request.auth != null && request.auth.uid == userId;
      }

      // An ID token outlives its account by up to an hour. deleteAccount leaves this marker.
      function isActiveOwner() {
        return isOwner() && !exists(
          /databases/$(database)/documents/deletedUsers/$(hashing.sha256(userId).toHexString().lower())
        );
      }

      // A stored field that the write leaves unchanged is not the client's, and may be unknown here.
      function writesOnly(fields) {
        return request.resource.data.diff(resource == null ? {} : resource.data).affectedKeys()
          .intersection(request.resource.data.keys().toSet())
          .hasOnly(fields.concat(['id', 'userId', 'updatedAt', 'deleted', 'syncedAt']));
      }

      // Last write wins, and an equal updatedAt passes so that a replay does. The upper bound keeps a wrong
      // clock from outranking later edits. A row that is already past that bound can still be edited.
      function isLatestEdit(updatedAt) {
        return updatedAt is timestamp
          && (resource == null || updatedAt >= resource.data.updatedAt)
          && (updatedAt <= request.time + duration.value(2, 'd')
            || (resource != null && updatedAt <= resource.data.updatedAt + duration.value(1, 's')));
      }

      function isRowWrite(data, fields) {
        return isActiveOwner()
          && writesOnly(fields)
          && data.deleted is bool
          && data.syncedAt == request.time
          && isLatestEdit(data.updatedAt);
      }

      // Only the server writes this document and the counter. A role or a paid plan belongs here.
      allow get: if isOwner();

      match /usage/scans {
        allow get: if isOwner();
      }

      // A device writes this document and reads it back to learn the server's time.
      match /clock/probe {
        allow get: if isOwner();
        allow create, update: if isActiveOwner() && request.resource.data == { 'syncedAt': request.time };
      }

      match /profile/{rowId} {
        function isProfile(data) {
          return isRowWrite(data, ['householdSize', 'diets', 'appliances', 'createdAt'])
            && rowId == 'main'
            && isId(data.id)
            && data.userId == userId
            && isCount(data.householdSize, 12)
            && data.diets is list
            && data.diets.hasOnly(['vegetarian', 'vegan', 'gluten-free', 'dairy-free', 'nut-free'])
            && isApplianceList(data.appliances)
            && data.createdAt is timestamp;
        }

        allow read: if isOwner();
        allow create, update: if isProfile(request.resource.data);
      }

      match /inventory/{rowId} {
        function isInventoryItem(data) {
          return isRowWrite(data, [
              'name', 'normalizedName', 'quantity', 'unit', 'location', 'bestBefore', 'source'
            ])
            && data.id == rowId
            && data.userId == userId
            && hasName(data)
            && isQuantity(data.quantity)
            && data.unit in ['pcs', 'g', 'kg', 'ml', 'l', 'cup', 'tbsp', 'tsp', 'pack']
            && data.location in ['fridge', 'pantry', 'counter']
            && (data.bestBefore == null || isLocalDate(data.bestBefore))
            && data.source in ['photo', 'manual'];
        }

        allow read: if isOwner();
        allow create, update: if isInventoryItem(request.resource.data);
      }

      match /recipes/{rowId} {
        function isIngredient(ingredient) {
          return ingredient.keys().hasOnly(['name', 'normalizedName', 'quantity', 'unit', 'optional'])
            && hasName(ingredient)
            && hasAmount(ingredient)
            && ingredient.optional is bool;
        }

        // Rules have no loop and evaluate at most 1,000 expressions a request, which is too few for 60
        // ingredients. The first and last are checked here, and parseRow checks each one on every read.
        function isIngredientList(ingredients) {
          return isList(ingredients, 1, 60)
            && isIngredient(ingredients[0])
            && isIngredient(ingredients[ingredients.size() - 1]);
        }

        // Joining the steps with NUL lets one pattern check the length of each.
        function isStepList(steps) {
          return isList(steps, 1, 50)
            && !('' in steps)
            && steps.join('\u0000').matches('[^\\x00]{0,1000}(\\x00[^\\x00]{0,1000})*');
        }

        function isRecipe(data) {
          return isRowWrite(data, [
              'origin', 'externalId', 'title', 'mealType', 'minutes', 'servings', 'appliances', 'ingredients',
              'steps', 'imageUrl', 'createdAt', 'dishFamily'
            ])
            && data.id == rowId
            && data.userId in [userId, null]
            && data.origin in ['ai', 'external', 'own']
            && (data.externalId == null || isId(data.externalId))
            && isText(data.title, 100)
            && data.mealType in ['breakfast', 'lunch', 'dinner', 'any']
            && (data.minutes == null || isCount(data.minutes, 600))
            && isCount(data.servings, 48)
            && isApplianceList(data.appliances)
            && isIngredientList(data.ingredients)
            && isStepList(data.steps)
            && (data.imageUrl == null || data.imageUrl is string)
            && data.createdAt is timestamp
            && (data.get('dishFamily', null) == null || isText(data.dishFamily, 30));
        }

        allow read: if isOwner();
        allow create, update: if isRecipe(request.resource.data);
      }

      match /favorites/{rowId} {
        function isFavorite(data) {
          return isRowWrite(data, ['recipeId', 'savedAt'])
            && data.id == rowId
            && data.userId == userId
            && isId(data.recipeId)
            && data.savedAt is timestamp;
        }

        allow read: if isOwner();
        allow create, update: if isFavorite(request.resource.data);
      }

      match /plan/{rowId} {
        function isPlanEntry(data) {
          return isRowWrite(data, ['date', 'slot', 'recipeId', 'note', 'title', 'servings', 'cookedRecipeId'])
            && data.id == rowId
            && data.userId == userId
            && isLocalDate(data.date)
            && data.slot in ['breakfast', 'lunch', 'dinner']
            && (data.recipeId == null || isId(data.recipeId))
            && (data.get('servings', null) == null || isCount(data.servings, 48))
            && (data.get('cookedRecipeId', null) == null || isId(data.cookedRecipeId))
            && (data.note == null || isText(data.note, 100))
            && (data.get('title', null) == null || isText(data.title, 100));
        }

        allow read: if isOwner();
        allow create, update: if isPlanEntry(request.resource.data);
      }

      match /shopping/{rowId} {
        function isShoppingItem(data) {
          return isRowWrite(data, [
              'name', 'normalizedName', 'quantity', 'unit', 'fromRecipeId', 'checked', 'createdAt', 'sources',
              'manualAmounts'
            ])
            && data.id == rowId
            && data.userId == userId
            && hasName(data)
            && hasAmount(data)
            && (data.fromRecipeId == null || isId(data.fromRecipeId))
            && data.checked is bool
            && data.createdAt is timestamp
            && isList(data.get('sources', []), 0, 100)
            && isList(data.get('manualAmounts', []), 0, 100);
        }

        allow read: if isOwner();
        allow create, update: if isShoppingItem(request.resource.data);
      }
    }
  }
}
