@rem The scripts in package.json start with `exec`, so that a signal to npm reaches the server. Windows lacks it.
@%*
