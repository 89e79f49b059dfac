from gevent import monkey

if __name__ == "__main__":
    # gevent must patch the standard library before any module that uses sockets is imported.
    monkey.patch_all()

    from dev.server.cli import run_server

    run_server()
