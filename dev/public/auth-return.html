<!doctype html>
<meta charset="utf-8" />
<title>Returning to Kalends</title>
<script>
  // The opener may be the app under another host name, such as 127.0.0.1 for localhost.
  window.opener.postMessage(location.search + location.hash, '*');
</script>
