/** Whatever changes a pulled page sends the id of its user or household on the channel `evcek`. */
export const notices = [
  `CREATE FUNCTION notify_space() RETURNS trigger LANGUAGE plpgsql AS $$
   BEGIN
     PERFORM pg_notify('evcek', to_json(coalesce(NEW, OLD)) ->> TG_ARGV[0]);
     RETURN NULL;
   END $$`,
  `CREATE TRIGGER notify_space AFTER UPDATE OF last_seq ON spaces
   FOR EACH ROW EXECUTE FUNCTION notify_space('id')`,
  `CREATE TRIGGER notify_user AFTER UPDATE OR DELETE ON users
   FOR EACH ROW EXECUTE FUNCTION notify_space('id')`,
  `CREATE TRIGGER notify_user AFTER DELETE ON sessions
   FOR EACH ROW EXECUTE FUNCTION notify_space('user_id')`,
  `CREATE TRIGGER notify_user AFTER INSERT ON memberships
   FOR EACH ROW EXECUTE FUNCTION notify_space('user_id')`,
  `CREATE TRIGGER notify_household AFTER INSERT OR DELETE ON memberships
   FOR EACH ROW EXECUTE FUNCTION notify_space('household_id')`,
  `CREATE TRIGGER notify_household AFTER UPDATE ON households
   FOR EACH ROW EXECUTE FUNCTION notify_space('id')`,

  // The other members see a user's name, and share an owner's premium.
  `CREATE FUNCTION notify_household() RETURNS trigger LANGUAGE plpgsql AS $$
   BEGIN
     PERFORM pg_notify('evcek', household_id) FROM memberships WHERE user_id = NEW.id;
     RETURN NULL;
   END $$`,
  `CREATE TRIGGER notify_household AFTER UPDATE OF display_name, premium_until ON users
   FOR EACH ROW EXECUTE FUNCTION notify_household()`,
];
