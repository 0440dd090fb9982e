<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0" xmlns:content="http://purl.org/rss/1.0/modules/content/">
  <channel>
    <title>University News</title>
    <description>A fictional news feed. Each date is replaced when it is served.</description>
    <item>
      <guid isPermaLink="false">weather-balloon</guid>
      <title>Students&#8217; weather balloon comes home from 31 km up</title>
      <link>https://news.example.edu/stories/weather-balloon</link>
      <pubDate>5 hours ago</pubDate>
      <content:encoded><![CDATA[
        <img src="/sources/images/balloon.webp" alt="A white balloon lifting a small box above the clouds">
        <p>The balloon left the north lawn at dawn and burst two hours later, at three times the
        height of an airliner. Its camera and sensors came down in a barley field 74&nbsp;km away.</p>
        <p>&ldquo;The farmer rang the number on the box and offered us tea,&rdquo; said team lead
        Noor Rahman. The measurements go to next term&rsquo;s climate course.</p>
      ]]></content:encoded>
    </item>
    <item>
      <guid isPermaLink="false">orchard</guid>
      <title>The old car park is now an orchard</title>
      <link>https://news.example.edu/stories/orchard</link>
      <pubDate>29 hours ago</pubDate>
      <content:encoded><![CDATA[
        <img src="/sources/images/orchard.webp" alt="Three apple trees and a bench on a green hill">
        <p>Ninety volunteers planted the last of sixty fruit trees behind the Law Building at the
        weekend. Anyone may pick, once there is something to pick.</p>
        <h2>What was planted</h2>
        <ul><li>36 apple trees</li><li>16 pear trees</li><li>8 quinces</li></ul>
      ]]></content:encoded>
    </item>
    <item>
      <guid isPermaLink="false">teaching-awards</guid>
      <title>Nominate a lecturer for the teaching awards</title>
      <link>https://news.example.edu/stories/teaching-awards</link>
      <pubDate>76 hours ago</pubDate>
      <description>Any student can name a lecturer, tutor or technician who made a difference this year. It takes three sentences.</description>
    </item>
  </channel>
</rss>
