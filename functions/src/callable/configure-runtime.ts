import { initializeApp } from 'firebase-admin/app';
import { onInit } from 'firebase-functions/v2/core';
import { setGlobalOptions } from 'firebase-functions/v2/options';

// maxInstances bounds the cost of a traffic spike.
setGlobalOptions({ region: 'us-central1', maxInstances: 10 });

// onInit runs before an instance's first request, and not while a deploy inspects the module.
onInit(() => {
  initializeApp();
});
