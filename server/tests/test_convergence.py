from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from relay.database import open_connection_pool
from tests.support.simulation import Simulation, get_version, get_visible_records, merge_records


def define_action(method_name, *argument_strategies):
    return st.tuples(st.just(method_name), *argument_strategies)


device_indexes = st.integers(0, 2)
edit_arguments = (device_indexes, st.integers(0, 9), st.booleans())
online_edits = define_action("edit_and_sync", *edit_arguments)
compactions = define_action("compact_account")
# Listing is left out: it holds the account's row lock, so an interruption would wait forever.
checkpoints = st.sampled_from(
    [
        f"{timing} {method_name}"
        for method_name in ("write_batch", "delete_batch", "read_batch", "has_batch")
        for timing in ("before", "after")
    ]
)
interruptions = st.one_of(
    define_action("abort_action"), define_action("empty_index"), online_edits, compactions
)
disturbances = st.one_of(
    compactions,
    define_action("run_interrupted", compactions, checkpoints, interruptions),
    define_action("run_interrupted", online_edits, checkpoints, interruptions),
    define_action("edit_offline", *edit_arguments),
    define_action("advance_time", st.sampled_from([40 * 24, 2])),
    st.sampled_from([("empty_index",), ("empty_cloud",)]),
)
rounds = st.lists(st.tuples(online_edits, disturbances, disturbances), min_size=6, max_size=10)


def get_latest_versions(records):
    records_by_id = {}
    merge_records(records_by_id, records)
    return records_by_id


async def assert_acknowledged_records_are_stored(simulation):
    """Checked before devices upload again, which would repair a loss and hide it."""
    stored_records = await simulation.download_account()
    for record in simulation.acknowledged_records:
        assert get_version(stored_records[record["id"]]) >= get_version(record)


async def assert_devices_converge(simulation):
    for device_index in [0, 1, 2, 0, 1]:
        await simulation.sync_device(device_index)

    expected = get_visible_records(get_latest_versions(simulation.written_records))
    assert get_visible_records(await simulation.download_account()) == expected
    for device in simulation.devices:
        assert get_visible_records(device.records) == expected


@settings(
    max_examples=30, derandomize=True, deadline=None, suppress_health_check=[HealthCheck.too_slow]
)
@given(rounds=rounds)
async def test_no_record_is_lost_or_resurrected(database_url, empty_database, rounds):
    async with open_connection_pool(database_url) as pool:
        simulation = Simulation(pool, empty_database)
        for actions in rounds:
            for action in actions:
                await simulation.run_action(action)

        await assert_acknowledged_records_are_stored(simulation)
        await assert_devices_converge(simulation)
