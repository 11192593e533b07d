// Comma-separated terms for the wording check, in lower case and in the singular.

/** Rock and mineral names. Each is allowed in a colour term, such as "slate-grey". */
export const MATERIAL_TERMS = `
  agglomerate, andesite, anorthosite, aplite, basalt, carbonatite, dacite, diabase, diorite,
  dolerite, dunite, felsite, gabbro, granite, granitoid, granodiorite, ignimbrite, kimberlite,
  komatiite, lamprophyre, monzonite, norite, obsidian, pegmatite, peridotite, phonolite, porphyry,
  pumice, pyroxenite, rhyolite, scoria, syenite, tephra, tonalite, trachyte, tuff,
  arenite, argillite, arkose, bauxite, bentonite, breccia, calcarenite, calcrete, caliche, chalk,
  chert, claystone, coal, anthracite, lignite, conglomerate, coquina, diamictite, diatomite,
  dolostone, evaporite, flint, grainstone, graywacke, greywacke, gritstone, ironstone, laterite,
  limestone, loess, marl, micrite, mudrock, mudstone, oolite, packstone, peat, phosphorite,
  puddingstone, radiolarite, rock salt, sandstone, shale, siltstone, tillite, travertine, tufa,
  turbidite, wacke, wackestone, iron formation, boulder clay, till,
  amphibolite, blueschist, cataclasite, eclogite, gneiss, granulite, greenschist, greenstone,
  hornfels, marble, metasediment, migmatite, mylonite, pelite, phyllite, psammite,
  quartzite, schist, serpentinite, skarn, slate, soapstone, gossan, ore, slag,
  meteorite, chondrite, achondrite, pallasite, tektite,
  actinolite, agate, albite, amber, amethyst, amphibole, andalusite, anhydrite, apatite, aragonite,
  arsenopyrite, asbestos, augite, azurite, barite, baryte, beryl, biotite, bornite, calcite,
  carbonate, cassiterite, chalcedony, chalcopyrite, chlorite, chromite, chrysocolla, chrysotile,
  cinnabar, citrine, cordierite, corundum, diamond, diopside, dolomite, emerald, epidote, feldspar,
  fluorite, galena, garnet, glauconite, glaucophane, goethite, graphite, gypsum, haematite, halite,
  hematite, hornblende, ilmenite, iron oxide, jade, jadeite, jasper, kaolinite, kyanite,
  labradorite, limonite, magnetite, malachite, manganese oxide, marcasite, mica, microcline,
  molybdenite, muscovite, native copper, native gold, native mercury, native silver, gold nugget,
  nepheline, olivine, opal, orpiment, orthoclase, plagioclase, pyrite, pyroxene, pyrrhotite, quartz,
  realgar, ruby, rutile, sanidine, sapphire, selenite, sericite, serpentine, siderite, silica,
  sillimanite, sodalite, sphalerite, spinel, staurolite, stibnite, sulfide, sulfur, sulphide,
  sulphur, talc, topaz, tourmaline, tremolite, uraninite, wollastonite, zeolite, zircon, k spar,
  almandine, ankerite, clinopyroxene, illite, montmorillonite, smectite, specularite, clinker`;

/** Adjectives that assert a rock type or a composition. */
const COMPOSITION_TERMS = `
  andesitic, arkosic, basaltic, calcareous, carbonaceous, cherty, conglomeratic, dioritic,
  dolomitic, feldspathic, felsic, gabbroic, gneissic, granitic, mafic, micaceous, oolitic,
  pegmatitic, pyritic, quartzose, rhyolitic, siliceous, tuffaceous, ultramafic, argillaceous,
  bituminous, calcitic, chloritic, coaly, dacitic, doleritic, ferruginous, glauconitic, graphitic,
  haematitic, hematitic, limonitic, migmatitic, mylonitic, quartzitic, silicified, dolomitised,
  dolomitized, serpentinised, serpentinized`;

const FOSSIL_TERMS = `
  ammonite, ammonoid, belemnite, bivalve, blastoid, brachiopod, bryozoa, bryozoan, cephalopod,
  conodont, coprolite, coral, crinoid, dinosaur, echinoderm, echinoid, favosites, foraminifer,
  foraminifera, fossil, fossiliferous, fossilised, fossilized, fusulinid, gastropod, graptolite,
  hexagonaria, mollusc, mollusk, nautiloid, nummulite, ostracod, petoskey, petrified, rudist,
  stromatolite, stromatoporoid, trilobite, archaeocyath, calamites, cruziana, lepidodendron,
  orthoceras, shark teeth, shark tooth, skolithos, thalassinoides, corallite, plant remains,
  septa, septum, tabulae, calice, ossicle, columnal, pygidium, cephalon, siphuncle, zooecia,
  bioclast, bioclastic, rootlet, footprint, trackway, shell fragment, shell debris, shelly,
  organism`;

/** Each is allowed in a comparison, such as "worm-like" or "bone-white". */
export const SIMILE_TERMS = 'bone, clam, oyster, snail, worm, sponge, dune, delta';

const ORIGIN_TERMS = `
  igneous, sedimentary, metamorphic, metamorphism, metamorphosed, volcanic, plutonic, magma,
  magmatic, lava, pyroclastic, erupted, eruption, extruded, extrusive, intrude, intruded,
  intruding, intrusion, intrusive, dike, dyke, sill, pluton, batholith, xenolith, phenocryst,
  porphyroblast, hydrothermal, crystallised, crystallized, recrystallised, recrystallized,
  precipitated, diagenetic, deposit, deposited, deposition, depositional, laid down, fluvial,
  alluvial, aeolian, eolian, glacial, marine, lacustrine, deltaic, varve, varved, bioturbated,
  bioturbation, palaeosol, paleosol, palaeocurrent, paleocurrent, fault, faulted, faulting,
  thrust, tectonic, anticline, syncline, unconformity, unconformable, unconformably,
  disconformity, nonconformity, anticlinal, synclinal, slickenside, compression, tectonically,
  hydrothermally, glacially, glacier, moraine, eroded, erosion, erosional, transported,
  water worn, waterworn, burrow, burrowed, cooled, cooling, melt, melted, molten, injected,
  injection, fusion crust, regmaglypt, sedimentation, mineralisation, mineralization, mineralised,
  mineralized, leucosome, melanosome, ooid, graben, horst, earthquake, oxidation, oxidised,
  oxidized, erosive, scour, scoured, rip up, shear, sheared, shearing, baked, chilled, quenched,
  solidified, lithified, compacted, leached, dissolved, dissolution, abraded, abrasion, tumbled,
  reworked, slumped, uplifted, overturned, deformed, deformation, altered, alteration, induced,
  windblown, gas, downthrown, upthrown, hanging wall, footwall, dextral, sinistral, foreset,
  amygdale, amygdule, concretion, lapilli, desiccation, shrinkage, flow banding, flow banded`;

/** Forces, processes and past environments, which no photo shows. */
const PROCESS_TERMS = `
  current, flood, floodplain, tidal, lagoon, reef, swamp, sea floor, seafloor, seabed,
  frost action, heating, pressure, stress, strain, gravity, fluid, groundwater, movement, collision,
  burial, transport, shortening, tension, contraction, unloading, chilling, compaction, cementation,
  crystallisation, crystallization, precipitation, evaporation, replacement, sediment supply,
  high energy, low energy, furnace`;

/** Past forms that narrate a change, and are not used as adjectives of appearance. */
const NARRATIVE_VERBS = `
  became, blew, broke, came, fell, froze, grew, sank, shrank, slid, swelled, tore, wore, lived,
  died, flowed, settled, dropped, moved, slipped, migrated, accumulated, escaped, seeped, dragged,
  pushed, squeezed, carried, replaced, hardened, trapped, frozen, originated`;

const AGE_TERMS = `
  hadean, archaean, archean, proterozoic, paleoproterozoic, palaeoproterozoic, mesoproterozoic,
  neoproterozoic, ediacaran, precambrian, phanerozoic, palaeozoic, paleozoic, cambrian,
  ordovician, silurian, devonian, carboniferous, mississippian, pennsylvanian, permian, mesozoic,
  triassic, jurassic, cretaceous, cenozoic, tertiary, palaeogene, paleogene, palaeocene,
  paleocene, eocene, oligocene, neogene, miocene, pliocene, quaternary, pleistocene, holocene,
  million year, billion year, years old, ancient, older, oldest, younger, youngest, predate,
  postdate, eoarchean, paleoarchean, mesoarchean, neoarchean, siderian, rhyacian, orosirian,
  statherian, calymmian, ectasian, stenian, tonian, cryogenian, earlier, later, subsequent,
  subsequently, originally, formerly, annual, seasonal`;

const INFERENCE_TERMS = `
  suggest, suggested, suggesting, suggestive, indicate, indicated, indicating, indicative, imply,
  implied, implying, typical of, characteristic of, diagnostic of, consistent with, evidence of,
  probable, probably, likely, possible, possibly, presumably, perhaps, may be, might be, could be,
  appear to be, appears to be, interpreted, formed by, formed from, caused by, produced by,
  result of, resulting from, unlikely, maybe, seem, typically, formed in, formed when,
  formed during, result from, results from, derived from, created by, left by, left behind by,
  mean that, means that, meaning that, show that, shows that, showing that, prove, therefore,
  hence, must be, must have, represent, representing, mistaken, misidentified, sign that, safe,
  harmless, stable, product of, come from, comes from, belong to, belongs to, attributed, attest,
  reflects change, reflect change, wrongly, incorrectly, evidently, apparently`;

export const INTERPRETIVE_TERMS = [
  MATERIAL_TERMS,
  COMPOSITION_TERMS,
  FOSSIL_TERMS,
  SIMILE_TERMS,
  ORIGIN_TERMS,
  PROCESS_TERMS,
  NARRATIVE_VERBS,
  AGE_TERMS,
  INFERENCE_TERMS,
];

/** A term still interprets after one of these, as in "metabasalt". */
export const TERM_PREFIXES = 'leuco, meta, micro, ortho, para';

/** A material name followed by one of these describes appearance only. */
export const APPEARANCE_SUFFIXES = `
  black, blue, brown, gray, green, grey, orange, pink, purple, red, white, yellow, colored,
  coloured, shaped, sized, color, colour, in color, in colour, shape, size`;

/** Other phrases that contain an interpretive term and still only describe. */
export const DESCRIPTIVE_PHRASES = `
  coral pink, coral red, chalk mark, graphite pencil, diamond symbol, diamond pattern,
  written in chalk, marked in chalk, window sill, not possible, herring bone, wave shaped`;

/** A photo can show these. Naming one as a cause explains a feature instead of describing it. */
export const NATURAL_AGENTS = `
  water, rain, rainwater, river, stream, wave, surf, tide, sea, beach, wind, sun, ice, frost, heat,
  fire, steam, flow, slip, impact, weathering, drying, freezing, folding, stretching, extension,
  growth, animal, drilling, blasting`;

/** Before "by" and an agent, these say only where things are: "hidden by water". */
export const POSITION_PARTICIPLES = `
  hidden, covered, obscured, masked, crossed, bounded, bordered, surrounded, separated, divided,
  followed, occupied, filled, wetted, darkened, lit`;

/** What people do to a sample, photo or page. The past tense of these tells no geological history. */
export const HANDLING_PARTICIPLES = `
  sawn, sawed, slabbed, sliced, halved, polished, wetted, placed, mounted, glued, labelled, labeled,
  marked, numbered, painted, taken, photographed, cropped, scanned, written, drawn, printed, added,
  annotated, coloured, colored, shaded, circled, underlined, highlighted, outlined, crossed, erased,
  corrected, smudged, sketched, noted, recorded`;

export const IRREGULAR_PARTICIPLES = `
  bent, blown, broken, built, cut, fallen, frozen, grown, laid, risen, slid, split, sunk, swept,
  thrown, torn, undergone, worn`;

/** What is printed or drawn to be read. It can "indicate" something without any inference. */
export const NOTATION_TERMS = `
  arrow, scale, scale bar, ruler, tape, legend, key, label, caption, title, symbol, tick,
  depth mark, depth marker, depth block, number, annotation, contour, compass rose, hammer, coin,
  pencil, finger`;
