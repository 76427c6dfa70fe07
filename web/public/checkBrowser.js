/* eslint-env browser */
// Served as it is, in ES5, so that every browser can read it. The versions are web/browsers.ts's.
(function () {
  var isLinkPage = document.documentElement.hasAttribute('data-link-page');

  // Each of these came with one of the oldest versions supported.
  function isSupported() {
    try {
      return isLinkPage
        ? [].flatMap && 'signal' in Request.prototype && new RegExp('\\p{L}', 'u')
        : window.structuredClone && [].findLast && new RegExp('(?<=a)b');
    } catch (error) {
      return false;
    }
  }

  function showMessage() {
    var versions = isLinkPage
      ? 'Chrome 69, Firefox 78, Safari 12.1'
      : 'Chrome 98, Firefox 104, Safari 16.4';
    var texts = {
      en: 'This browser is too old for Turnwell. Update it, use another device, or ask at the desk. Turnwell needs one of these, or later: ',
      hi: 'यह ब्राउज़र Turnwell के लिए बहुत पुराना है। इसे अपडेट करें, कोई दूसरा डिवाइस इस्तेमाल करें या डेस्क पर पूछें। इनमें से कोई एक, या उससे नया चाहिए: ',
    };
    var message = document.createElement('div');
    message.id = 'too-old';
    message.setAttribute('role', 'alert');
    message.style.cssText =
      'max-width: 30em; margin: auto; padding: 8px 24px; color: #1d1a49; font: 18px/1.5 sans-serif';
    Object.keys(texts).forEach(function (language) {
      var paragraph = message.appendChild(document.createElement('p'));
      paragraph.lang = language;
      paragraph.textContent = texts[language] + versions;
    });
    document.getElementById('root').style.display = 'none';
    document.body.style.overflow = 'auto';
    document.body.appendChild(message);
  }

  // An installed app opens token links too. Without it, they get their own page, which asks less.
  function uninstall(registration) {
    registration.unregister().then(function () {
      location.reload();
    });
  }

  if (!isSupported()) {
    showMessage();
    if (navigator.serviceWorker && navigator.serviceWorker.controller) {
      navigator.serviceWorker.ready.then(uninstall);
    }
  }
})();
