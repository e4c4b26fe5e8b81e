format: 1
section: PsychSoc

figures:
  dependency:
    caption: For every 100 people of working age there were 50 dependents in both years, but their ages changed.
    alt: In 1990, 100 working-age people correspond to 30 children and 20 older adults. In 2020, they correspond to 18 children and 32 older adults.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 175" font-size="12" text-anchor="middle">
      <text x="85" y="16" font-weight="600">1990</text><rect x="18" y="28" width="62" height="120" rx="4" fill="@grayWash"/><text x="49" y="84">100</text><text x="49" y="99">aged</text><text x="49" y="114">15–64</text><rect x="88" y="88" width="62" height="24" rx="4" fill="@orangeWash" stroke="@orange"/><text x="119" y="104">20</text><rect x="88" y="112" width="62" height="36" rx="4" fill="@blueWash" stroke="@blue"/><text x="119" y="134">30</text>
      <text x="255" y="16" font-weight="600">2020</text><rect x="188" y="28" width="62" height="120" rx="4" fill="@grayWash"/><text x="219" y="84">100</text><text x="219" y="99">aged</text><text x="219" y="114">15–64</text><rect x="258" y="88" width="62" height="38.4" rx="4" fill="@orangeWash" stroke="@orange"/><text x="289" y="111.2">32</text><rect x="258" y="126" width="62" height="22" rx="4" fill="@blueWash" stroke="@blue"/><text x="289" y="141">18</text>
      <rect x="80" y="158" width="12" height="12" rx="4" fill="@blueWash" stroke="@blue"/>
      <text x="98" y="168" text-anchor="start">Under 15</text>
      <rect x="175" y="158" width="12" height="12" rx="4" fill="@orangeWash" stroke="@orange"/>
      <text x="193" y="168" text-anchor="start">65 and over</text>
      </svg>
  imposed-category:
    caption: Racialization runs from outsiders’ perceptions to a single category, whatever people call themselves.
    alt: People with their own languages, religions and homelands are sorted by appearance into one category that is assumed to have inborn traits.
    dot: |
      digraph {
        a [label="Own\nlanguage"];
        b [label="Own\nreligion"];
        c [label="Own\nhomeland"];
        d [label="Outsiders sort\nby appearance", fillcolor="@blueWash"];
        e [label="One category with\nsupposedly inborn traits", fillcolor="@orangeWash"];
        {a b c} -> d;
        d -> e;
      }
  resources-timeline:
    caption: Resource mobilization theory expects protest to follow a rise in resources, since grievances are always present.
    alt: Schematic over time. Grievances are high and constant. Resources rise at one point, and protest rises just after them.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 170" font-size="12" text-anchor="middle">
      <path d="M34 8V145H332" fill="none" stroke="@muted" stroke-width="1.5"/><text transform="translate(22 77) rotate(-90)">Level</text><text x="183" y="163">Time</text>
      <path d="M38 32H328" fill="none" stroke="@muted" stroke-width="2" stroke-dasharray="4 4"/>
      <text x="90" y="24">Grievances</text>
      <path d="M38 124H140C165 124 160 62 190 62H328" fill="none" stroke="@blue" stroke-width="3"/>
      <text x="285" y="54" fill="@blue">Resources</text>
      <path d="M38 138H185C210 138 205 92 235 92H328" fill="none" stroke="@orange" stroke-width="3"/>
      <text x="290" y="110" fill="@orange">Protest</text>
      </svg>
  world-rings:
    caption: Position in the world system depends on what a country supplies and who keeps the profit.
    alt: Three nested zones. The core supplies capital and design, the semi-periphery manufacturing, and the periphery raw materials. Profit flows inward.
    svg: |
      <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 195" font-size="12" text-anchor="middle">
      <circle cx="98" cy="98" r="90" fill="@greenWash" stroke="@green"/>
      <circle cx="98" cy="98" r="60" fill="@blueWash" stroke="@blue"/>
      <circle cx="98" cy="98" r="28" fill="@orangeWash" stroke="@orange"/>
      <text x="98" y="102" font-weight="600">Core</text>
      <path d="M98 182L98 130M94 137L98 130L102 137" fill="none" stroke="@ink" stroke-width="2"/>
      <text x="122" y="174">Profit</text>
      <path d="M150 36H200M146 92H200M118 112L200 148" fill="none" stroke="@muted" stroke-width="1.5"/>
      <text x="205" y="32" text-anchor="start" font-weight="600">Periphery</text>
      <text x="205" y="47" text-anchor="start">raw materials</text>
      <text x="205" y="90" text-anchor="start" font-weight="600">Semi-periphery</text>
      <text x="205" y="105" text-anchor="start">assembly, industry</text>
      <text x="205" y="148" text-anchor="start" font-weight="600">Core</text>
      <text x="205" y="163" text-anchor="start">capital, design</text>
      </svg>

passages:
  - id: ps-aging-region
    body: |
      As populations age, many wealthy regions rely on migrants to provide care for older adults. Demographers studied one such region, in which decades of low fertility had been offset by immigration so that the total population remained constant. Table 1 shows its age structure in two census years.

      | Age | 1990 | 2020 |
      | --- | --: | --: |
      | Under 15 | 150 | 90 |
      | 15 to 64 | 500 | 500 |
      | 65 and over | 100 | 160 |

      **Table 1** Population of the region (thousands)

      Demand for help in the home rose steadily over this period, and most of the region’s care workers came from two countries. Country S has a growing industrial sector that assembles goods designed and financed in wealthier nations, and its firms own plantations and mines in poorer ones. Country T depends on exports of unprocessed crops and ore, produced largely by foreign-owned companies, and imports nearly all of its manufactured goods.

      Migrants from the two countries spoke different languages, practiced different religions and did not think of themselves as having anything in common. Residents of the region, however, referred to them by a single term based on their appearance, and commonly described them as “born to be patient and obedient.” The term was later applied to their locally born children and was eventually adopted on official forms.

      Care workers who lived in their employers’ homes were excluded from the region’s law on maximum working hours. The exclusion had existed since before 1990, but it met little organized opposition until 2015, when the workers began a sustained campaign of petitions and demonstrations. The law was amended three years later. The demographers noted that theories of social movements offer competing explanations for the timing of the campaign.
    questions:
      - id: ps-aging-region-1
        topic: 9B
        skill: 2
        stem: What was the region’s total dependency ratio in 2020, expressed per 100 people of working age?
        choices:
          A: '18'
          B: '32'
          C: '50'
          D: '200'
        answer: C
        explanation:
          takeaway: The **total dependency ratio** is the number of children and older adults per 100 people of working age.
          reasoning: |
            Demographers treat people under 15 and people 65 and over as dependents, and those from 15 to 64 as the working-age population. The total dependency ratio is (children + older adults) ÷ working-age adults × 100. For 2020, in thousands, that is (90 + 160) ÷ 500 × 100 = 50, with no rounding needed.

            ![](fig:dependency)

            The ratio in 1990 was also 50, since (150 + 100) ÷ 500 × 100 gives the same result. An unchanged total can therefore conceal substantial aging. The region now needs fewer places in schools and many more in long-term care.
          wrong:
            A: This is the youth dependency ratio, which counts only those under 15.
            B: This is the old-age dependency ratio, which counts only those 65 and over.
            D: This inverts the ratio, giving the number of working-age people per 100 dependents.
          skill: Decide which rows belong in the numerator and which in the denominator before calculating.
          evidence:
            - Table 1
      - id: ps-aging-region-2
        topic: 9B
        skill: 1
        stem: 'The way in which residents came to regard the migrants and their children best illustrates:'
        choices:
          A: symbolic ethnicity.
          B: racialization.
          C: assimilation.
          D: pluralism.
        answer: B
        explanation:
          takeaway: '**Racialization** is the process by which a group is assigned a racial identity, based on appearance and supposedly inborn traits.'
          reasoning: |
            Ethnicity rests on shared culture, such as language, religion and a sense of common origin. Race is a category that a society constructs around physical features and treats as natural and hereditary. Because the categories are social products, new ones can form, and people can be placed in one that they never chose.

            ![](fig:imposed-category)

            The migrants belonged to different ethnic groups. Residents merged them on the basis of appearance, attributed an inborn character to them and extended the label to their children. Official forms then made the category part of the region’s institutions. Each step is characteristic of racialization.
          wrong:
            A: This is a voluntary, occasional attachment to one’s heritage. The migrants’ category was imposed on them.
            C: Assimilation weakens the boundary between newcomers and the majority. Here a boundary was created and inherited.
            D: Pluralism recognizes distinct cultures as equals. Residents ignored the differences between these two.
          skill: Notice who defines the category and whether it rests on culture or on appearance.
          evidence:
            - referred to them by a single term based on their appearance
      - id: ps-aging-region-3
        topic: 9B
        skill: 2
        stem: Which event, if it occurred shortly before the campaign began, would best support a resource mobilization explanation of its timing?
        choices:
          A: A nurses’ union agreed to lend the care workers its offices and staff.
          B: Hospital aides doing similar work won a shorter working week.
          C: A popular film recast long hours as a violation of human rights.
          D: A close election left the governing parties sharply divided.
        answer: A
        explanation:
          takeaway: '**Resource mobilization theory** explains social movements by access to money, people and organization instead of by the strength of grievances.'
          reasoning: |
            Many groups have reasons for discontent, but few sustain a movement. Resource mobilization theory concludes that grievances cannot be the deciding factor. A movement emerges when a group obtains the practical means to act, such as funds, meeting places, communication networks and experienced organizers. These are often supplied by outside allies.

            ![](fig:resources-timeline)

            The care workers’ exclusion from the law had been constant for decades, so something else must have changed around 2015. The loan of offices and staff would have given isolated workers the capacity to coordinate. The other events would alter their comparisons, their interpretation or their political environment.
          wrong:
            B: Falling behind a comparable group supports a relative deprivation explanation.
            C: A new interpretation of an old condition supports a framing explanation.
            D: An opening in the political system supports a political opportunity explanation.
          skill: Each event could help a movement. Choose the one that changes the variable on which the named theory depends.
          evidence:
            - it met little organized opposition until 2015
      - id: ps-aging-region-4
        topic: 10A
        skill: 1
        stem: 'World systems theory would classify Countries S and T, respectively, as belonging to the:'
        choices:
          A: semi-periphery and the periphery.
          B: periphery and the semi-periphery.
          C: core and the periphery.
          D: core and the semi-periphery.
        answer: A
        explanation:
          takeaway: In **world systems theory**, the core controls capital, the periphery supplies raw materials, and the semi-periphery has features of both.
          reasoning: |
            World systems theory explains global inequality by a division of labor among countries. Core nations specialize in highly profitable activities such as finance and design. Peripheral nations supply raw materials and cheap labor on terms set by others. Semi-peripheral nations depend on the core while profiting from the periphery.

            ![](fig:world-rings)

            Country S assembles goods for wealthier nations but owns plantations and mines in poorer ones, so it holds the intermediate position. Country T exports unprocessed goods through foreign-owned companies and imports its manufactures. Most of the profit from its production leaves the country, which places it in the periphery.
          wrong:
            B: This reverses them. Country S has industry and foreign holdings, while Country T exports raw materials.
            C: Country S has industry, but design and finance, the most profitable activities, lie elsewhere.
            D: This ranks both too high. Country S depends on wealthier nations, and Country T has almost no industry.
          skill: Classify each country by its economic relationships with others, not simply by whether it has industry.
          evidence:
            - assembles goods designed and financed in wealthier nations
            - depends on exports of unprocessed crops and ore
