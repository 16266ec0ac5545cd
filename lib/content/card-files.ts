import bodyIllness from '@/content/cards/body-illness.json';
import bodyNeeds from '@/content/cards/body-needs.json';
import bodyPain from '@/content/cards/body-pain.json';
import bodySenses from '@/content/cards/body-senses.json';
import colours from '@/content/cards/colours.json';
import hearingAnimals from '@/content/cards/hearing-animals.json';
import hearingHome from '@/content/cards/hearing-home.json';
import hearingInstruments from '@/content/cards/hearing-instruments.json';
import hearingNature from '@/content/cards/hearing-nature.json';
import hearingStreet from '@/content/cards/hearing-street.json';
import knowBody from '@/content/cards/know-body.json';
import knowClothes from '@/content/cards/know-clothes.json';
import knowEating from '@/content/cards/know-eating.json';
import knowHome from '@/content/cards/know-home.json';
import knowPeople from '@/content/cards/know-people.json';
import knowPlaces from '@/content/cards/know-places.json';
import knowSchool from '@/content/cards/know-school.json';
import knowVehicles from '@/content/cards/know-vehicles.json';
import knowWashing from '@/content/cards/know-washing.json';
import mindAffection from '@/content/cards/mind-affection.json';
import mindFeelings from '@/content/cards/mind-feelings.json';
import mindLikes from '@/content/cards/mind-likes.json';
import seeingActions from '@/content/cards/seeing-actions.json';
import seeingStreet from '@/content/cards/seeing-street.json';
import seeingWeather from '@/content/cards/seeing-weather.json';
import thingsBody from '@/content/cards/things-body.json';
import thingsClothes from '@/content/cards/things-clothes.json';
import thingsFamily from '@/content/cards/things-family.json';
import thingsFarmAnimals from '@/content/cards/things-farm-animals.json';
import thingsFestival from '@/content/cards/things-festival.json';
import thingsFood from '@/content/cards/things-food.json';
import thingsFruit from '@/content/cards/things-fruit.json';
import thingsHome from '@/content/cards/things-home.json';
import thingsKitchen from '@/content/cards/things-kitchen.json';
import thingsNature from '@/content/cards/things-nature.json';
import thingsSmallAnimals from '@/content/cards/things-small-animals.json';
import thingsToys from '@/content/cards/things-toys.json';
import thingsVegetables from '@/content/cards/things-vegetables.json';
import thingsVehicles from '@/content/cards/things-vehicles.json';
import thingsWildAnimals from '@/content/cards/things-wild-animals.json';
import wantActivities from '@/content/cards/want-activities.json';
import wantBasics from '@/content/cards/want-basics.json';
import wantCare from '@/content/cards/want-care.json';
import wantClothes from '@/content/cards/want-clothes.json';
import wantComfort from '@/content/cards/want-comfort.json';
import wantDrinks from '@/content/cards/want-drinks.json';
import wantGreetings from '@/content/cards/want-greetings.json';
import wantHelp from '@/content/cards/want-help.json';
import wantMeals from '@/content/cards/want-meals.json';
import wantPeople from '@/content/cards/want-people.json';
import wantPlaces from '@/content/cards/want-places.json';
import wantSchool from '@/content/cards/want-school.json';
import wantSnacks from '@/content/cards/want-snacks.json';
import wantToys from '@/content/cards/want-toys.json';

/** Every file of content/cards. The order of display comes from content/topics.json. */
export const cardFiles = [
  bodyIllness,
  bodyNeeds,
  bodyPain,
  bodySenses,
  colours,
  hearingAnimals,
  hearingHome,
  hearingInstruments,
  hearingNature,
  hearingStreet,
  knowBody,
  knowClothes,
  knowEating,
  knowHome,
  knowPeople,
  knowPlaces,
  knowSchool,
  knowVehicles,
  knowWashing,
  mindAffection,
  mindFeelings,
  mindLikes,
  seeingActions,
  seeingStreet,
  seeingWeather,
  thingsBody,
  thingsClothes,
  thingsFamily,
  thingsFarmAnimals,
  thingsFestival,
  thingsFood,
  thingsFruit,
  thingsHome,
  thingsKitchen,
  thingsNature,
  thingsSmallAnimals,
  thingsToys,
  thingsVegetables,
  thingsVehicles,
  thingsWildAnimals,
  wantActivities,
  wantBasics,
  wantCare,
  wantClothes,
  wantComfort,
  wantDrinks,
  wantGreetings,
  wantHelp,
  wantMeals,
  wantPeople,
  wantPlaces,
  wantSchool,
  wantSnacks,
  wantToys,
];
