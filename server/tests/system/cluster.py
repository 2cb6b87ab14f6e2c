"""A throwaway PostgreSQL cluster on a free loopback port, which a test can stop and start."""

import os
import shutil
import subprocess
import tempfile
from contextlib import contextmanager
from functools import cache
from pathlib import Path

import psycopg

from tests.processes import find_free_port


@cache
def get_program_path(name):
    directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
    return Path(directory) / name


class PostgresCluster:
    def __init__(self, directory):
        self.directory = directory
        self.port = find_free_port()
        # PostgreSQL refuses to run as root.
        self.system_user = "postgres" if os.geteuid() == 0 else None

    def run_program(self, name, *arguments):
        subprocess.run(
            [get_program_path(name), "--pgdata=data", *arguments],
            cwd=self.directory,
            user=self.system_user,
            stdout=subprocess.DEVNULL,
            check=True,
        )

    def start_server(self):
        options = f"-p {self.port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=''"
        self.run_program("pg_ctl", "start", "--log=server.log", f"--options={options}")

    def stop_server(self, mode="fast"):
        """`mode="immediate"` is a crash: the next start replays the write-ahead log."""
        self.run_program("pg_ctl", "stop", f"--mode={mode}")

    def get_url(self, database_name):
        return f"postgresql://postgres@127.0.0.1:{self.port}/{database_name}"

    def create_database(self, name, template="template0"):
        with psycopg.connect(self.get_url("postgres"), autocommit=True) as connection:
            connection.execute(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")
            connection.execute(f"CREATE DATABASE {name} TEMPLATE {template}")
        return self.get_url(name)


@contextmanager
def run_cluster():
    with tempfile.TemporaryDirectory() as directory:
        cluster = PostgresCluster(directory)
        if cluster.system_user:
            shutil.chown(directory, cluster.system_user)
        cluster.run_program(
            "initdb", "--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-sync"
        )
        cluster.start_server()
        try:
            yield cluster
        finally:
            cluster.stop_server("immediate")
