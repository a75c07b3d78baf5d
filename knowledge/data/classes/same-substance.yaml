# One substance under several names (a salt, a prodrug, a mirror image), or relatives so close that two are a double dose.

mycophenolates:
  name: mycophenolate medicines
  duplicate: major

tenofovirs:
  name: tenofovir medicines
  duplicate: major

cytidine-analogs:
  name: cytidine analogs for HIV
  duplicate: major

ganciclovirs:
  name: ganciclovir medicines
  duplicate: major

phenytoins:
  name: phenytoin medicines
  duplicate: major

carbamazepine-relatives:
  name: seizure medicines of the carbamazepine family
  duplicate: moderate

fumarates:
  name: fumarates for multiple sclerosis
  duplicate: major

leflunomides:
  name: pyrimidine synthesis inhibitors
  duplicate: major

lithium-salts:
  name: lithium medicines
  duplicate: major

levodopas:
  name: levodopa medicines
  duplicate: moderate

short-acting-beta-agonists:
  name: short-acting beta agonists
  duplicate: moderate

ketamines:
  name: ketamine medicines
  duplicate: major

chloroquines:
  name: aminoquinolines
  duplicate: major

isosorbide-nitrates:
  name: isosorbide nitrates
  duplicate: moderate

btk-inhibitors:
  name: BTK inhibitors
  duplicate: major
